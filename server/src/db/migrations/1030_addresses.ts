import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE addresses (
      member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
      street text NOT NULL,
      unit text,
      city text NOT NULL,
      province province NOT NULL,
      postal_code text NOT NULL
    );
    ALTER TABLE addresses ENABLE ROW LEVEL SECURITY;
    CREATE POLICY member_rows ON addresses USING (member_id = current_member_id());
    GRANT SELECT, INSERT, UPDATE (street, unit, city, province, postal_code) ON addresses TO app_member;
    GRANT UPDATE (province) ON members TO app_member;
  `.execute(database);
}
