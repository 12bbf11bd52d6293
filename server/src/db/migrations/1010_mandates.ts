import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE mandate_status AS ENUM ('PendingSubmission', 'Active', 'Cancelled', 'Failed');
    CREATE TYPE payment_status AS ENUM ('Pending', 'Exported', 'Settled', 'Failed');

    -- The accepted agreement outlives the login, as the proof that its debits were authorized.
    CREATE TABLE mandates (
      id uuid PRIMARY KEY,
      sequence_no bigint GENERATED ALWAYS AS IDENTITY,
      member_id uuid REFERENCES members ON DELETE SET NULL,
      gateway_mandate_id text NOT NULL UNIQUE,
      status mandate_status NOT NULL,
      activates_on date NOT NULL,
      institution text NOT NULL,
      transit text NOT NULL,
      account_last4 text NOT NULL,
      encrypted_account_number text NOT NULL,
      agreement_version text NOT NULL,
      agreement_language language NOT NULL,
      agreement jsonb NOT NULL,
      accepted_at timestamptz NOT NULL
    );
    CREATE INDEX ON mandates (member_id, sequence_no DESC);
    CREATE UNIQUE INDEX ON mandates (member_id) WHERE status IN ('PendingSubmission', 'Active');
    CREATE INDEX ON mandates (activates_on) WHERE status = 'PendingSubmission';

    -- The records of the production PaymentGateway.
    CREATE TABLE gateway_mandates (
      id text PRIMARY KEY,
      member_id uuid REFERENCES members ON DELETE SET NULL,
      status mandate_status NOT NULL,
      activates_on date NOT NULL
    );
    CREATE INDEX ON gateway_mandates (member_id);

    CREATE TABLE gateway_payments (
      id text PRIMARY KEY,
      gateway_mandate_id text NOT NULL REFERENCES gateway_mandates,
      amount_cents integer NOT NULL CHECK (amount_cents > 0),
      status payment_status NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON gateway_payments (gateway_mandate_id);
    CREATE INDEX ON gateway_payments (created_at) WHERE status = 'Pending';

    ALTER TABLE mandates ENABLE ROW LEVEL SECURITY;
    ALTER TABLE gateway_mandates ENABLE ROW LEVEL SECURITY;
    ALTER TABLE gateway_payments ENABLE ROW LEVEL SECURITY;
    CREATE POLICY member_rows ON mandates USING (member_id = current_member_id());
    CREATE POLICY member_rows ON gateway_mandates USING (member_id = current_member_id());
    CREATE POLICY member_rows ON gateway_payments
      USING (gateway_mandate_id = ANY (ARRAY(SELECT id FROM gateway_mandates)));
    -- A row lock requires the UPDATE privilege on one column.
    GRANT SELECT, INSERT, UPDATE (activates_on) ON mandates TO app_member;
    GRANT SELECT, INSERT ON gateway_mandates, gateway_payments TO app_member;
  `.execute(database);
}
