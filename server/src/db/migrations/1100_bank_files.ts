import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE bank_files (
      id uuid PRIMARY KEY,
      sequence_no bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
      -- Distinguishes a repeated request from another request with the same id.
      request_hash bytea NOT NULL,
      file_creation_no integer NOT NULL CHECK (file_creation_no BETWEEN 1 AND 9999),
      due_on date NOT NULL,
      -- The content holds account numbers.
      encrypted_content text NOT NULL,
      created_at timestamptz NOT NULL,
      result_posted_at timestamptz
    );

    -- The unique columns keep each payment and each payout in one file.
    CREATE TABLE bank_file_items (
      bank_file_id uuid REFERENCES bank_files,
      reference text,
      payment_id text UNIQUE REFERENCES gateway_payments,
      payout_id uuid UNIQUE REFERENCES payouts,
      amount_cents integer NOT NULL CHECK (amount_cents > 0),
      PRIMARY KEY (bank_file_id, reference),
      CHECK (num_nonnulls(payment_id, payout_id) = 1)
    );

    ALTER TABLE bank_files ENABLE ROW LEVEL SECURITY;
    ALTER TABLE bank_file_items ENABLE ROW LEVEL SECURITY;
  `.execute(database);
}
