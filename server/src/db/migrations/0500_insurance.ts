import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE dependant_relation AS ENUM ('spouse', 'child', 'other');

    CREATE TABLE insurance_contracts (
      contract_no text PRIMARY KEY,
      group_name text NOT NULL,
      benefit_year_starts_on date NOT NULL,
      run_out_days integer NOT NULL CHECK (run_out_days >= 0),
      drug_carrier_code text,
      dental_carrier_code text,
      allows_link_by_numbers_only boolean NOT NULL,
      features jsonb NOT NULL,
      benefits jsonb NOT NULL
    );

    CREATE TABLE insurance_plans (
      plan_id uuid PRIMARY KEY REFERENCES plans,
      contract_no text NOT NULL REFERENCES insurance_contracts,
      certificate_no text NOT NULL,
      hsa_allotments jsonb NOT NULL,
      UNIQUE (contract_no, certificate_no)
    );

    CREATE TABLE dependants (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      plan_id uuid NOT NULL REFERENCES insurance_plans,
      dependant_no integer NOT NULL,
      first_name text NOT NULL,
      last_name text NOT NULL,
      birth_date date NOT NULL,
      relation dependant_relation NOT NULL,
      starts_on date NOT NULL,
      ends_on date CHECK (ends_on >= starts_on),
      UNIQUE (plan_id, dependant_no),
      UNIQUE (plan_id, id)
    );

    ALTER TABLE insurance_contracts ENABLE ROW LEVEL SECURITY;
    ALTER TABLE insurance_plans ENABLE ROW LEVEL SECURITY;
    ALTER TABLE dependants ENABLE ROW LEVEL SECURITY;
    -- "= ANY (ARRAY(...))" keeps index scans; "IN (subquery)" does not.
    CREATE POLICY member_rows ON insurance_contracts
      USING (contract_no = ANY (ARRAY(SELECT contract_no FROM insurance_plans)));
    CREATE POLICY member_rows ON insurance_plans USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    CREATE POLICY member_rows ON dependants USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    GRANT SELECT ON insurance_contracts, insurance_plans, dependants TO app_member;
  `.execute(database);
}
