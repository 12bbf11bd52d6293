import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE savings_account_type AS ENUM ('RRSP', 'TFSA', 'DPSP', 'pension');

    CREATE TABLE funds (
      id text PRIMARY KEY,
      name_en text NOT NULL,
      name_fr text NOT NULL,
      risk integer NOT NULL CHECK (risk BETWEEN 1 AND 5),
      fee_pct numeric(4, 2) NOT NULL,
      asset_mix jsonb NOT NULL
    );

    CREATE TABLE fund_prices (
      fund_id text REFERENCES funds,
      priced_on date,
      unit_price numeric(10, 6) NOT NULL CHECK (unit_price > 0),
      PRIMARY KEY (fund_id, priced_on)
    );

    CREATE TABLE contribution_limits (
      account_type savings_account_type,
      year integer,
      limit_cents integer NOT NULL CHECK (limit_cents > 0),
      PRIMARY KEY (account_type, year)
    );
    INSERT INTO contribution_limits VALUES ('RRSP', 2026, 3381000), ('RRSP', 2027, 3539000), ('TFSA', 2026, 700000);

    CREATE TABLE savings_groups (
      group_no text PRIMARY KEY,
      group_name text NOT NULL,
      allows_link_by_numbers_only boolean NOT NULL,
      features jsonb NOT NULL,
      match_formula jsonb,
      payroll_account_type savings_account_type NOT NULL,
      default_fund_id text NOT NULL REFERENCES funds
    );

    CREATE TABLE savings_group_funds (
      group_no text REFERENCES savings_groups,
      fund_id text REFERENCES funds,
      PRIMARY KEY (group_no, fund_id)
    );

    CREATE TABLE savings_plans (
      plan_id uuid PRIMARY KEY REFERENCES plans,
      group_no text NOT NULL REFERENCES savings_groups,
      member_no text NOT NULL,
      annual_salary_cents integer CHECK (annual_salary_cents > 0),
      pays_per_year integer NOT NULL CHECK (pays_per_year > 0),
      withdrawals_allowed boolean NOT NULL,
      enrolled_at timestamptz,
      contribution_rate_pct numeric(4, 2) NOT NULL DEFAULT 0 CHECK (contribution_rate_pct >= 0),
      UNIQUE (group_no, member_no)
    );

    CREATE TABLE savings_accounts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      plan_id uuid NOT NULL REFERENCES savings_plans,
      type savings_account_type NOT NULL,
      UNIQUE (plan_id, type),
      UNIQUE (id, plan_id)
    );

    -- Each rate that a member chose, at enrolment or later, for payroll to apply.
    CREATE TABLE contribution_rate_changes (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      plan_id uuid NOT NULL REFERENCES savings_plans,
      contribution_rate_pct numeric(4, 2) NOT NULL,
      is_enrolment boolean NOT NULL,
      requested_at timestamptz NOT NULL,
      acknowledged_at timestamptz
    );
    CREATE INDEX ON contribution_rate_changes (plan_id);
    CREATE INDEX ON contribution_rate_changes (id) WHERE acknowledged_at IS NULL;

    CREATE TABLE enrolments (
      plan_id uuid PRIMARY KEY REFERENCES savings_plans,
      answers jsonb NOT NULL,
      encrypted_sin text
    );

    CREATE TABLE allocations (
      plan_id uuid REFERENCES savings_plans,
      fund_id text REFERENCES funds,
      pct integer NOT NULL CHECK (pct BETWEEN 1 AND 100),
      PRIMARY KEY (plan_id, fund_id)
    );

    -- A member's request to move the balance, kept so that a repeated request moves nothing.
    CREATE TABLE transfer_requests (
      plan_id uuid REFERENCES savings_plans,
      id uuid,
      allocation jsonb NOT NULL,
      PRIMARY KEY (plan_id, id)
    );

    CREATE TABLE goals (
      plan_id uuid REFERENCES savings_plans,
      id uuid,
      name text NOT NULL,
      target_cents integer NOT NULL CHECK (target_cents > 0),
      target_date date NOT NULL,
      PRIMARY KEY (plan_id, id)
    );

    CREATE TYPE beneficiary_relation AS ENUM (
      'marriedSpouse', 'civilUnionSpouse', 'commonLawPartner', 'child', 'parent', 'sibling', 'other'
    );

    CREATE TABLE beneficiaries (
      plan_id uuid REFERENCES savings_plans,
      id uuid,
      list_index integer NOT NULL,
      name text NOT NULL,
      relation beneficiary_relation NOT NULL,
      share_pct integer NOT NULL CHECK (share_pct BETWEEN 1 AND 100),
      revocable boolean NOT NULL,
      has_consented boolean NOT NULL,
      PRIMARY KEY (plan_id, id)
    );

    ALTER TABLE funds ENABLE ROW LEVEL SECURITY;
    ALTER TABLE fund_prices ENABLE ROW LEVEL SECURITY;
    ALTER TABLE contribution_limits ENABLE ROW LEVEL SECURITY;
    CREATE POLICY public_rows ON funds USING (true);
    CREATE POLICY public_rows ON fund_prices USING (true);
    CREATE POLICY public_rows ON contribution_limits USING (true);
    GRANT SELECT ON funds, fund_prices, contribution_limits TO app_member;

    ALTER TABLE savings_groups ENABLE ROW LEVEL SECURITY;
    ALTER TABLE savings_group_funds ENABLE ROW LEVEL SECURITY;
    ALTER TABLE savings_plans ENABLE ROW LEVEL SECURITY;
    ALTER TABLE savings_accounts ENABLE ROW LEVEL SECURITY;
    ALTER TABLE contribution_rate_changes ENABLE ROW LEVEL SECURITY;
    ALTER TABLE enrolments ENABLE ROW LEVEL SECURITY;
    ALTER TABLE allocations ENABLE ROW LEVEL SECURITY;
    ALTER TABLE transfer_requests ENABLE ROW LEVEL SECURITY;
    ALTER TABLE goals ENABLE ROW LEVEL SECURITY;
    ALTER TABLE beneficiaries ENABLE ROW LEVEL SECURITY;
    CREATE POLICY member_rows ON savings_groups USING (group_no = ANY (ARRAY(SELECT group_no FROM savings_plans)));
    CREATE POLICY member_rows ON savings_group_funds USING (group_no = ANY (ARRAY(SELECT group_no FROM savings_plans)));
    CREATE POLICY member_rows ON savings_plans USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    CREATE POLICY member_rows ON savings_accounts USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    CREATE POLICY member_rows ON contribution_rate_changes USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    CREATE POLICY member_rows ON enrolments USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    CREATE POLICY member_rows ON allocations USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    CREATE POLICY member_rows ON transfer_requests USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    CREATE POLICY member_rows ON goals USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    CREATE POLICY member_rows ON beneficiaries USING (plan_id = ANY (ARRAY(SELECT id FROM plans)));
    GRANT SELECT ON savings_groups, savings_group_funds, savings_accounts TO app_member;
    GRANT SELECT, UPDATE (enrolled_at, contribution_rate_pct) ON savings_plans TO app_member;
    GRANT SELECT, INSERT ON contribution_rate_changes, transfer_requests TO app_member;
    GRANT SELECT (plan_id, answers), INSERT, UPDATE (answers, encrypted_sin) ON enrolments TO app_member;
    GRANT SELECT, INSERT, DELETE ON allocations, beneficiaries TO app_member;
    GRANT SELECT, INSERT, UPDATE (name, target_cents, target_date), DELETE ON goals TO app_member;
  `.execute(database);
}
