import { DEV_CONFIG } from '../createLocalDependencies';

export interface ServerResources {
  databaseUrl: string;
  smtpUrl: string;
  fileDirectory: string;
}

/** The environment variables that give the production build the values of `DEV_CONFIG`. */
export function buildServerEnvironment({
  databaseUrl,
  smtpUrl,
  fileDirectory,
}: ServerResources): Record<string, string> {
  const { insurer, bankOriginator, encryptionKeys, limits } = DEV_CONFIG;
  return {
    // As in npm start.
    MALLOC_MMAP_THRESHOLD_: '131072',
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    FILE_DIRECTORY: fileDirectory,
    EMAIL_FROM: 'tandem@example.com',
    ENCRYPTION_KEYS: encryptionKeys.map(({ id, secret }) => `${id}:${secret.toString('base64')}`).join(),
    PAYMENT_EVENT_SECRET: DEV_CONFIG.paymentEventSecret,
    INSURER_NAME: insurer.name,
    INSURER_PHONE: insurer.phone,
    PRIVACY_EMAIL: DEV_CONFIG.privacyEmail,
    BANK_ORIGINATOR_ID: bankOriginator.id,
    BANK_ORIGINATOR_SHORT_NAME: bankOriginator.shortName,
    BANK_DATA_CENTRE: bankOriginator.dataCentre,
    BANK_RETURN_INSTITUTION: bankOriginator.returnAccount.institution,
    BANK_RETURN_TRANSIT: bankOriginator.returnAccount.transit,
    BANK_RETURN_ACCOUNT: bankOriginator.returnAccount.accountNumber,
    REQUESTS_PER_MINUTE: String(limits.requestsPerMinute),
    AUTH_REQUESTS_PER_10_MINUTES: String(limits.authRequestsPer10Minutes),
  };
}
