import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE payout_status AS ENUM ('Pending', 'Exported', 'Settled', 'Failed');

    CREATE TABLE deposit_accounts (
      plan_id uuid PRIMARY KEY REFERENCES plans,
      institution text NOT NULL,
      transit text NOT NULL,
      account_last4 text NOT NULL,
      encrypted_account_number text NOT NULL,
      updated_at timestamptz NOT NULL
    );

    CREATE TABLE payouts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      plan_id uuid NOT NULL REFERENCES plans,
      claim_id uuid,
      withdrawal_id uuid,
      amount_cents bigint NOT NULL CHECK (amount_cents > 0),
      status payout_status NOT NULL DEFAULT 'Pending',
      -- The deposit account as it was when the payout was exported.
      institution text,
      transit text,
      account_last4 text,
      encrypted_account_number text,
      created_at timestamptz NOT NULL,
      exported_at timestamptz,
      closed_at timestamptz,
      CHECK (num_nonnulls(claim_id, withdrawal_id) = 1),
      CHECK ((encrypted_account_number IS NULL) = (status = 'Pending')),
      FOREIGN KEY (plan_id, claim_id) REFERENCES claims (plan_id, id)
    );
    -- Nothing is paid twice: a claim or a withdrawal has one payout that has not failed.
    -- Without IS NOT NULL, the planner can scan one of these indexes whole to find the Pending payouts.
    CREATE UNIQUE INDEX ON payouts (claim_id) WHERE claim_id IS NOT NULL AND status <> 'Failed';
    CREATE UNIQUE INDEX ON payouts (withdrawal_id) WHERE withdrawal_id IS NOT NULL AND status <> 'Failed';
    CREATE INDEX ON payouts (plan_id);
    CREATE INDEX ON payouts (plan_id) WHERE status = 'Pending';

    ALTER TABLE deposit_accounts ENABLE ROW LEVEL SECURITY;
    ALTER TABLE payouts ENABLE ROW LEVEL SECURITY;
    CREATE POLICY member_rows ON deposit_accounts USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    CREATE POLICY member_rows ON payouts USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    GRANT SELECT, INSERT, UPDATE (institution, transit, account_last4, encrypted_account_number, updated_at)
      ON deposit_accounts TO app_member;
    GRANT SELECT, INSERT (plan_id, withdrawal_id, amount_cents, created_at) ON payouts TO app_member;
  `.execute(database);
}
