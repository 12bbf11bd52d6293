import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE claim_type AS ENUM ('health', 'dental', 'vision', 'hsa');
    CREATE TYPE claim_status AS ENUM ('Submitted', 'InReview', 'Paid', 'Rejected', 'Withdrawn');
    CREATE TYPE claim_source AS ENUM ('member', 'card', 'import');

    CREATE TABLE claims (
      id uuid PRIMARY KEY,
      plan_id uuid NOT NULL REFERENCES insurance_plans,
      source claim_source NOT NULL,
      external_id text UNIQUE,
      -- Distinguishes a repeated request from another request with the same id.
      request_hash bytea NOT NULL,
      type claim_type NOT NULL,
      benefit_code text CHECK ((benefit_code IS NULL) = (type = 'hsa')),
      patient_id uuid,
      service_date date NOT NULL,
      provider_name text NOT NULL,
      provider_search_text text NOT NULL,
      amount_cents integer NOT NULL CHECK (amount_cents BETWEEN 1 AND 1000000),
      other_plan_paid_cents integer NOT NULL CHECK (other_plan_paid_cents BETWEEN 0 AND amount_cents - 1),
      should_claim_remainder boolean NOT NULL DEFAULT false,
      is_separate_expense boolean NOT NULL DEFAULT false,
      original_claim_id uuid CHECK (original_claim_id IS NULL OR type = 'hsa'),
      status claim_status NOT NULL DEFAULT 'Submitted',
      paid_cents integer CHECK (paid_cents BETWEEN 0 AND amount_cents - other_plan_paid_cents),
      deductible_cents integer NOT NULL DEFAULT 0 CHECK (deductible_cents >= 0),
      breakdown jsonb,
      rejection_reason text,
      reason text,
      submitted_at timestamptz NOT NULL,
      review_started_at timestamptz,
      closed_at timestamptz,
      CHECK ((paid_cents IS NOT NULL) = (status = 'Paid')),
      CHECK ((rejection_reason IS NOT NULL) = (status = 'Rejected')),
      UNIQUE (plan_id, id),
      -- Foreign keys bypass row-level security; including plan_id keeps each reference inside one plan.
      FOREIGN KEY (plan_id, patient_id) REFERENCES dependants (plan_id, id),
      FOREIGN KEY (plan_id, original_claim_id) REFERENCES claims (plan_id, id)
    );
    CREATE INDEX ON claims (plan_id, service_date DESC, submitted_at DESC, id DESC);
    CREATE INDEX ON claims (submitted_at, id) WHERE status IN ('Submitted', 'InReview');
    CREATE UNIQUE INDEX ON claims (original_claim_id)
      WHERE original_claim_id IS NOT NULL AND status NOT IN ('Rejected', 'Withdrawn');

    CREATE TABLE document_requests (
      id uuid PRIMARY KEY,
      plan_id uuid NOT NULL,
      claim_id uuid NOT NULL,
      message text NOT NULL,
      requested_at timestamptz NOT NULL,
      fulfilled_at timestamptz,
      UNIQUE (claim_id, id),
      FOREIGN KEY (plan_id, claim_id) REFERENCES claims (plan_id, id)
    );
    CREATE INDEX ON document_requests (plan_id);

    CREATE TABLE files (
      storage_key text PRIMARY KEY,
      uploader_id uuid REFERENCES members ON DELETE SET NULL,
      mime text NOT NULL,
      size_bytes integer NOT NULL,
      original_hash bytea NOT NULL,
      is_attached boolean NOT NULL DEFAULT false,
      uploaded_at timestamptz NOT NULL
    );
    CREATE INDEX ON files (uploader_id);

    CREATE TABLE attachments (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      plan_id uuid NOT NULL,
      claim_id uuid NOT NULL,
      storage_key text NOT NULL REFERENCES files,
      document_request_id uuid,
      UNIQUE (claim_id, storage_key),
      FOREIGN KEY (plan_id, claim_id) REFERENCES claims (plan_id, id),
      FOREIGN KEY (claim_id, document_request_id) REFERENCES document_requests (claim_id, id)
    );
    CREATE INDEX ON attachments (storage_key);
    CREATE INDEX ON attachments (plan_id);

    ALTER TABLE claims ENABLE ROW LEVEL SECURITY;
    ALTER TABLE document_requests ENABLE ROW LEVEL SECURITY;
    ALTER TABLE files ENABLE ROW LEVEL SECURITY;
    ALTER TABLE attachments ENABLE ROW LEVEL SECURITY;
    CREATE POLICY member_rows ON claims USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    CREATE POLICY member_rows ON document_requests USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    CREATE POLICY member_rows ON attachments USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    -- A file belongs to its uploader until a claim references it, and from then on to the holder of that plan.
    CREATE POLICY member_rows ON files USING (
      (uploader_id = current_member_id() AND NOT is_attached)
      OR EXISTS (SELECT FROM attachments WHERE attachments.storage_key = files.storage_key)
    );
    GRANT SELECT, UPDATE (status, closed_at), INSERT (
      id, plan_id, source, request_hash, type, benefit_code, patient_id, service_date, provider_name,
      provider_search_text, amount_cents, other_plan_paid_cents, should_claim_remainder, original_claim_id, submitted_at
    ) ON claims TO app_member;
    GRANT SELECT, UPDATE (fulfilled_at) ON document_requests TO app_member;
    GRANT SELECT, INSERT, UPDATE (is_attached) ON files TO app_member;
    GRANT SELECT, INSERT ON attachments TO app_member;
  `.execute(database);
}
