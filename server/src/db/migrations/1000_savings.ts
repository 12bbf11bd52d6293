import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE savings_groups (
      group_no text PRIMARY KEY,
      group_name text NOT NULL,
      allows_link_by_numbers_only boolean NOT NULL
    );

    CREATE TABLE savings_plans (
      plan_id uuid PRIMARY KEY REFERENCES plans,
      group_no text NOT NULL REFERENCES savings_groups,
      member_no text NOT NULL,
      UNIQUE (group_no, member_no)
    );

    ALTER TABLE savings_groups ENABLE ROW LEVEL SECURITY;
    ALTER TABLE savings_plans ENABLE ROW LEVEL SECURITY;
    CREATE POLICY member_rows ON savings_groups USING (group_no = ANY (ARRAY(SELECT group_no FROM savings_plans)));
    CREATE POLICY member_rows ON savings_plans USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    GRANT SELECT ON savings_groups, savings_plans TO app_member;
  `.execute(database);
}
