import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE transaction_kind AS ENUM ('Contribution', 'Withdrawal', 'Fee', 'Return', 'Transfer');
    CREATE TYPE transaction_status AS ENUM ('Pending', 'Settled', 'Failed');
    CREATE TYPE transaction_source AS ENUM ('payroll', 'employer', 'member');

    CREATE TABLE transactions (
      id uuid PRIMARY KEY,
      sequence_no bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
      plan_id uuid NOT NULL,
      account_id uuid NOT NULL,
      kind transaction_kind NOT NULL,
      source transaction_source,
      status transaction_status NOT NULL,
      amount_cents integer NOT NULL CHECK (amount_cents > 0),
      occurred_at timestamptz NOT NULL,
      -- A back-office row's id, and the fund that paid a distribution.
      external_id text UNIQUE,
      fund_id text REFERENCES funds,
      reversal_reason text CHECK (reversal_reason IS NULL OR status = 'Failed'),
      -- A member's contribution.
      mandate_id uuid REFERENCES mandates,
      gateway_payment_id text,
      shortfall_cents integer NOT NULL DEFAULT 0 CHECK (shortfall_cents BETWEEN 0 AND amount_cents),
      shortfall_resolved_at timestamptz,
      -- A withdrawal.
      federal_tax_cents integer NOT NULL DEFAULT 0 CHECK (federal_tax_cents >= 0),
      provincial_tax_cents integer NOT NULL DEFAULT 0 CHECK (provincial_tax_cents >= 0),
      tax_province province CHECK ((tax_province IS NOT NULL) = (kind = 'Withdrawal')),
      FOREIGN KEY (account_id, plan_id) REFERENCES savings_accounts (id, plan_id),
      UNIQUE (id, account_id, plan_id)
    );
    -- Each payroll batch writes to other heap pages, so a plan's history is read with index-only scans.
    CREATE INDEX ON transactions (plan_id, sequence_no DESC)
      INCLUDE (id, account_id, kind, source, status, amount_cents, occurred_at);
    CREATE UNIQUE INDEX ON transactions (gateway_payment_id) WHERE gateway_payment_id IS NOT NULL;
    CREATE INDEX ON transactions (mandate_id) WHERE mandate_id IS NOT NULL;
    CREATE INDEX ON transactions (plan_id) WHERE shortfall_cents > 0 AND shortfall_resolved_at IS NULL;

    -- Append-only. A purchase is positive and a sale is negative.
    CREATE TABLE ledger_entries (
      transaction_id uuid,
      is_reversal boolean,
      fund_id text REFERENCES funds,
      plan_id uuid NOT NULL,
      account_id uuid NOT NULL,
      -- Copied from the transaction, so that a valuation needs no join.
      kind transaction_kind NOT NULL,
      source transaction_source,
      units numeric(20, 6) NOT NULL,
      unit_price numeric(10, 6) NOT NULL,
      amount_cents integer NOT NULL CHECK (sign(amount_cents) * sign(units) >= 0),
      posted_on date NOT NULL,
      -- A transaction is posted once and reversed at most once.
      PRIMARY KEY (transaction_id, is_reversal, fund_id),
      FOREIGN KEY (transaction_id, account_id, plan_id) REFERENCES transactions (id, account_id, plan_id)
    );
    CREATE INDEX ON ledger_entries (plan_id) INCLUDE (account_id, fund_id, kind, source, units, amount_cents, posted_on);

    -- The running sum of ledger_entries, so that the database itself refuses negative units.
    CREATE TABLE holdings (
      account_id uuid,
      fund_id text REFERENCES funds,
      plan_id uuid NOT NULL,
      units numeric(20, 6) NOT NULL CHECK (units >= 0),
      PRIMARY KEY (account_id, fund_id),
      FOREIGN KEY (account_id, plan_id) REFERENCES savings_accounts (id, plan_id)
    );
    CREATE INDEX ON holdings (plan_id);

    ALTER TABLE payouts ADD FOREIGN KEY (withdrawal_id) REFERENCES transactions;

    CREATE TABLE statements (
      id uuid PRIMARY KEY,
      plan_id uuid NOT NULL REFERENCES savings_plans,
      period text NOT NULL,
      language language NOT NULL,
      file_key text NOT NULL,
      UNIQUE (plan_id, period, language)
    );

    ALTER TABLE transactions ENABLE ROW LEVEL SECURITY;
    ALTER TABLE ledger_entries ENABLE ROW LEVEL SECURITY;
    ALTER TABLE holdings ENABLE ROW LEVEL SECURITY;
    ALTER TABLE statements ENABLE ROW LEVEL SECURITY;
    CREATE POLICY member_rows ON transactions USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    CREATE POLICY member_rows ON ledger_entries USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    CREATE POLICY member_rows ON holdings USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    CREATE POLICY member_rows ON statements USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    GRANT SELECT, INSERT ON transactions, ledger_entries, statements TO app_member;
    GRANT SELECT, INSERT, UPDATE (units) ON holdings TO app_member;
  `.execute(database);
}
