import { sql, type Kysely } from 'kysely';
import { buildSampleProviders } from '../seeds/buildSampleProviders';
import { loadPostalAreas } from '../seeds/loadPostalAreas';
import { toSearchText } from '../toSearchText';

async function seedDirectory(database: Kysely<unknown>): Promise<void> {
  const postalAreas = loadPostalAreas();
  const providers = buildSampleProviders(postalAreas).map(({ acceptsCard, ...provider }) => ({
    ...provider,
    accepts_card: acceptsCard,
    search_text: toSearchText(provider.name),
    is_sample: true,
  }));
  await sql`
    INSERT INTO postal_areas SELECT * FROM json_populate_recordset(NULL::postal_areas, ${JSON.stringify(postalAreas)})
  `.execute(database);
  await sql`
    INSERT INTO providers SELECT * FROM json_populate_recordset(NULL::providers, ${JSON.stringify(providers)})
  `.execute(database);
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE postal_areas (
      code text PRIMARY KEY,
      locality text NOT NULL,
      province province NOT NULL,
      lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
      lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180)
    );

    CREATE TABLE providers (
      id text PRIMARY KEY,
      name text NOT NULL,
      search_text text COLLATE "C" NOT NULL,
      specialty text NOT NULL,
      address text NOT NULL,
      province province NOT NULL,
      phone text NOT NULL,
      lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
      lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
      accepts_card boolean NOT NULL,
      -- The same in every row, because an import replaces the whole directory.
      is_sample boolean NOT NULL DEFAULT false
    );

    ALTER TABLE postal_areas ENABLE ROW LEVEL SECURITY;
    ALTER TABLE providers ENABLE ROW LEVEL SECURITY;
    CREATE POLICY all_rows ON postal_areas USING (true);
    CREATE POLICY all_rows ON providers USING (true);
    GRANT SELECT ON postal_areas, providers TO app_member;
  `.execute(database);
  await seedDirectory(database);
  // Building an index after the rows is faster than updating it for each.
  await sql`
    CREATE INDEX ON providers (specialty, lat, lng) INCLUDE (id);

    -- One row for each word of each distinct name: the name from that word on. An import refreshes it.
    CREATE MATERIALIZED VIEW provider_name_suffixes AS
      SELECT province, word_start = 1 AS is_first_word, substr(search_text, word_start) AS suffix, search_text, provider_id
      FROM (SELECT province, search_text, min(id) AS provider_id FROM providers GROUP BY province, search_text) AS names,
        generate_series(1, length(search_text)) AS word_start
      WHERE word_start = 1 OR substr(search_text, word_start - 1, 1) IN (' ', '-', '''', '/', '(');
    CREATE UNIQUE INDEX ON provider_name_suffixes (province, is_first_word, suffix, search_text) INCLUDE (provider_id);
    GRANT SELECT ON provider_name_suffixes TO app_member;
  `.execute(database);
}
