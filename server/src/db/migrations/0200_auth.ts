import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE members (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE CHECK (email = lower(email)),
      password_hash text NOT NULL,
      language language NOT NULL,
      province province,
      terms_version text NOT NULL,
      terms_language language NOT NULL,
      terms_accepted_at timestamptz NOT NULL,
      created_at timestamptz NOT NULL
    );
    ALTER TABLE members ENABLE ROW LEVEL SECURITY;
    CREATE POLICY member_rows ON members USING (id = current_member_id());
    GRANT SELECT (id, email, language, province, terms_version, terms_language, terms_accepted_at, created_at)
      ON members TO app_member;
    GRANT UPDATE (language, terms_version, terms_language, terms_accepted_at) ON members TO app_member;

    -- Revoking a session deletes its row.
    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      device_name text,
      last_used_refresh_token_hash bytea,
      biometric_public_key text,
      challenge_hash bytea,
      challenge_expires_at timestamptz,
      created_at timestamptz NOT NULL,
      refreshed_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (member_id);
    ALTER TABLE sessions ENABLE ROW LEVEL SECURITY;
    CREATE POLICY member_rows ON sessions USING (member_id = current_member_id());
    GRANT SELECT (id, member_id, device_name, created_at, refreshed_at), DELETE ON sessions TO app_member;

    CREATE TABLE session_tokens (
      refresh_token_hash bytea PRIMARY KEY,
      parent_refresh_token_hash bytea,
      access_token_hash bytea NOT NULL UNIQUE,
      access_token_expires_at timestamptz NOT NULL,
      session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
    );
    CREATE INDEX ON session_tokens (session_id);
    ALTER TABLE session_tokens ENABLE ROW LEVEL SECURITY;

    -- SECURITY DEFINER because the member is not known yet. PL/pgSQL, unlike SQL, caches the query plan.
    CREATE FUNCTION find_session(token_hash bytea, checked_at timestamptz) RETURNS TABLE (id uuid, member_id uuid)
    LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = '' ROWS 1 AS $$ BEGIN
      RETURN QUERY
        SELECT sessions.id, sessions.member_id
        FROM public.session_tokens JOIN public.sessions ON sessions.id = session_tokens.session_id
        WHERE access_token_hash = token_hash AND access_token_expires_at > checked_at;
    END $$;
    REVOKE EXECUTE ON FUNCTION find_session FROM PUBLIC;
    GRANT EXECUTE ON FUNCTION find_session TO app_member;

    CREATE TABLE verifications (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      purpose text NOT NULL,
      member_id uuid REFERENCES members ON DELETE CASCADE,
      email text NOT NULL,
      language language NOT NULL,
      payload jsonb NOT NULL,
      is_decoy boolean NOT NULL,
      code_hash text NOT NULL,
      attempt_count integer NOT NULL DEFAULT 0,
      sent_at timestamptz NOT NULL
    );
    CREATE INDEX ON verifications (member_id);
    ALTER TABLE verifications ENABLE ROW LEVEL SECURITY;
  `.execute(database);
}
