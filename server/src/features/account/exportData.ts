import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import type { DB } from '../../db/schema';

type ExportedColumns = { [Table in keyof DB]?: (keyof DB[Table] & string)[] };

/** One section for each table. Columns are listed so that no hash and no encrypted value is exported. */
const EXPORTED_COLUMNS = {
  members: ['id', 'email', 'language', 'province', 'termsVersion', 'termsLanguage', 'termsAcceptedAt', 'createdAt'],
  sessions: ['deviceName', 'createdAt', 'refreshedAt'],
  notifications: ['kind', 'subjectId', 'createdAt', 'readAt'],
  plans: ['id', 'type', 'holderFirstName', 'holderLastName', 'holderEmail', 'province', 'startsOn', 'endsOn'],

  insurancePlans: ['planId', 'contractNo', 'certificateNo', 'hsaAllotments'],
  dependants: ['id', 'planId', 'firstName', 'lastName', 'birthDate', 'relation', 'startsOn', 'endsOn'],
  claims: [
    'id',
    'planId',
    'source',
    'type',
    'benefitCode',
    'patientId',
    'serviceDate',
    'providerName',
    'amountCents',
    'otherPlanPaidCents',
    'originalClaimId',
    'status',
    'paidCents',
    'breakdown',
    'rejectionReason',
    'reason',
    'submittedAt',
    'closedAt',
  ],
  attachments: ['claimId', 'storageKey'],
  documentRequests: ['claimId', 'message', 'requestedAt', 'fulfilledAt'],

  depositAccounts: ['planId', 'institution', 'transit', 'accountLast4', 'updatedAt'],
  payouts: ['planId', 'claimId', 'withdrawalId', 'amountCents', 'status', 'accountLast4', 'createdAt', 'closedAt'],

  addresses: ['street', 'unit', 'city', 'province', 'postalCode'],
  savingsPlans: ['planId', 'groupNo', 'memberNo', 'annualSalaryCents', 'contributionRatePct', 'enrolledAt'],
  enrolments: ['planId', 'answers'],
  goals: ['planId', 'name', 'targetCents', 'targetDate'],
  beneficiaries: ['planId', 'name', 'relation', 'sharePct', 'revocable'],
  allocations: ['planId', 'fundId', 'pct'],
  savingsAccounts: ['id', 'planId', 'type'],
  holdings: ['accountId', 'fundId', 'units'],
  transactions: [
    'id',
    'accountId',
    'kind',
    'source',
    'status',
    'amountCents',
    'federalTaxCents',
    'provincialTaxCents',
    'occurredAt',
  ],
  ledgerEntries: ['transactionId', 'fundId', 'units', 'unitPrice', 'amountCents', 'postedOn'],
  mandates: ['status', 'institution', 'transit', 'accountLast4', 'agreement', 'acceptedAt'],
} satisfies ExportedColumns;

/** `transaction` is a member transaction: row-level security selects the rows. */
export async function exportData(transaction: DatabaseTransaction): Promise<Record<string, unknown[]>> {
  const sections: Record<string, unknown[]> = {};
  for (const [table, columns] of Object.entries(EXPORTED_COLUMNS)) {
    const selection = sql.join(columns.map((column) => sql.ref(column)));
    const { rows } = await sql`SELECT ${selection} FROM ${sql.table(table)}`.execute(transaction);
    sections[table] = rows;
  }
  return sections;
}
