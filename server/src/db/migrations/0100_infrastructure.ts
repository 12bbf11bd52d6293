import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Roles are cluster-wide, so the migration of another database may create this one concurrently.
    DO $$ BEGIN
      CREATE ROLE app_member NOLOGIN;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
    END $$;
    DO $$ BEGIN
      IF NOT (SELECT rolsuper FROM pg_roles WHERE rolname = current_user) THEN
        GRANT app_member TO current_user;
      END IF;
    EXCEPTION WHEN unique_violation THEN NULL;
    END $$;

    CREATE FUNCTION current_member_id() RETURNS uuid LANGUAGE sql STABLE
      RETURN nullif(current_setting('app.member_id', true), '')::uuid;

    -- SECURITY DEFINER because app_member has no access to the graphile_worker schema.
    CREATE FUNCTION enqueue_job(job_name text, payload json) RETURNS void
    LANGUAGE plpgsql SECURITY DEFINER SET search_path = '' AS $$ BEGIN
      PERFORM graphile_worker.add_job(job_name, payload);
    END $$;
    REVOKE EXECUTE ON FUNCTION enqueue_job FROM PUBLIC;
    GRANT EXECUTE ON FUNCTION enqueue_job TO app_member;

    CREATE TYPE language AS ENUM ('en', 'fr');
    CREATE TYPE province AS ENUM ('AB', 'BC', 'MB', 'NB', 'NL', 'NS', 'NT', 'NU', 'ON', 'PE', 'QC', 'SK', 'YT');

    CREATE TABLE attempts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      key_hash bytea NOT NULL,
      occurred_at timestamptz NOT NULL
    );
    CREATE INDEX ON attempts (key_hash, occurred_at DESC);

    CREATE TABLE back_office_keys (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      name text NOT NULL,
      key_hash bytea NOT NULL UNIQUE,
      created_at timestamptz NOT NULL,
      revoked_at timestamptz
    );

    CREATE TABLE audit_entries (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      back_office_key_id uuid NOT NULL REFERENCES back_office_keys,
      method text NOT NULL,
      path text NOT NULL,
      request_id text NOT NULL,
      occurred_at timestamptz NOT NULL
    );

    -- Without a policy or a grant, only the owner reaches a table.
    ALTER TABLE attempts ENABLE ROW LEVEL SECURITY;
    ALTER TABLE back_office_keys ENABLE ROW LEVEL SECURITY;
    ALTER TABLE audit_entries ENABLE ROW LEVEL SECURITY;
  `.execute(database);
}
