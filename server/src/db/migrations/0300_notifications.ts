import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE notifications (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      -- Orders the notifications that share a created_at.
      sequence_no bigint GENERATED ALWAYS AS IDENTITY,
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      kind text NOT NULL,
      subject_id uuid NOT NULL,
      created_at timestamptz NOT NULL,
      read_at timestamptz
    );
    CREATE INDEX ON notifications (member_id, created_at DESC, sequence_no DESC);
    ALTER TABLE notifications ENABLE ROW LEVEL SECURITY;
    CREATE POLICY member_rows ON notifications USING (member_id = current_member_id());
    GRANT SELECT, INSERT, UPDATE (read_at) ON notifications TO app_member;
  `.execute(database);
}
