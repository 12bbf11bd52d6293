import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE plan_type AS ENUM ('insurance', 'savings');

    -- Records belong to a plan. Clearing member_id hides them all, and the next link shows them again.
    CREATE TABLE plans (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      type plan_type NOT NULL,
      member_id uuid REFERENCES members ON DELETE SET NULL,
      -- Outlives the link and the login, so that the next link can tell whether the member changed.
      last_member_id uuid,
      linked_at timestamptz,
      holder_first_name text NOT NULL,
      holder_last_name text NOT NULL,
      holder_email text,
      province province NOT NULL,
      starts_on date NOT NULL,
      ends_on date CHECK (ends_on >= starts_on)
    );
    CREATE INDEX ON plans (member_id) INCLUDE (id);
    ALTER TABLE plans ENABLE ROW LEVEL SECURITY;
    CREATE POLICY member_rows ON plans USING (member_id = current_member_id());
    -- A row lock requires the UPDATE privilege on one column.
    GRANT SELECT, UPDATE (linked_at) ON plans TO app_member;
  `.execute(database);
}
