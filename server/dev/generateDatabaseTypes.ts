import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { generate, getDialect } from 'kysely-codegen';
import { format, resolveConfig } from 'prettier';
import { dropDatabase, generateDatabaseUrl } from './databases';
import { prepareDatabase } from './prepareDatabase';

const OUTPUT_PATH = fileURLToPath(new URL('../src/db/schema.ts', import.meta.url));

/** Each type is exported by src/db/columnTypes.ts. */
const COLUMN_TYPES = {
  'notifications.kind': 'NotificationKind',

  'insurance_contracts.features': 'InsuranceFeaturesColumn',
  'insurance_contracts.benefits': 'BenefitsColumn',
  'insurance_plans.hsa_allotments': 'HsaAllotmentsColumn',
  'claims.benefit_code': 'BenefitCode | null',
  'claims.rejection_reason': 'RejectionReason | null',
  'claims.breakdown': 'BreakdownColumn',
  'files.mime': 'AttachmentMimeType',
  'providers.specialty': 'Specialty',

  'funds.asset_mix': 'AssetMixColumn',
  'savings_groups.features': 'SavingsFeaturesColumn',
  'savings_groups.match_formula': 'MatchFormulaColumn',
  'enrolments.answers': 'EnrolmentColumn',
  'mandates.agreement': 'MandateAgreementColumn',
};

const databaseUrl = generateDatabaseUrl();
try {
  await prepareDatabase(databaseUrl);
  const dialect = getDialect('postgres', { dateParser: 'string' });
  const database = await dialect.introspector.connect({ connectionString: databaseUrl, dialect });
  const typeNames = Object.values(COLUMN_TYPES).map((type) => type.replace(' | null', ''));
  const source = await generate({
    db: database,
    dialect,
    camelCase: true,
    excludePattern: 'graphile_worker.*',
    customImports: Object.fromEntries(typeNames.map((typeName) => [typeName, './columnTypes'])),
    overrides: { columns: COLUMN_TYPES },
    outFile: null,
  });
  await database.destroy();
  await writeFile(OUTPUT_PATH, await format(source, { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH }));
} finally {
  await dropDatabase(databaseUrl);
}
