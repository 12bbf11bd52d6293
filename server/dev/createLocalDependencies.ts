import { connectDatabase } from '../src/db/Database';
import type { Config, Dependencies } from '../src/Dependencies';
import { createSmtpMailer } from '../src/email/Mailer';
import { saveBackOfficeKey } from '../src/security/backOfficeKeys';
import { createDiskFileStore } from '../src/storage/FileStore';
import { DEV_BACK_OFFICE_KEY } from './backOfficeKey';
import { createFakeGatewayDependencies, FAKE_NOTICE_DAYS, type FakeGatewayDependencies } from './FakePaymentGateway';
import { SmtpInbox } from './SmtpInbox';

export const DEV_CONFIG: Config = {
  insurer: { name: 'Tandem Life', phone: '1-800-555-0142' },
  privacyEmail: 'privacy@example.com',
  bankOriginator: {
    id: '0000001234',
    shortName: 'Tandem',
    longName: 'Tandem Life',
    dataCentre: '81510',
    returnAccount: { institution: '815', transit: '00001', accountNumber: '1000001' },
  },
  accessTokenLifetimeMinutes: 15,
  // The minimum, because each test signs up a new member.
  hashCost: { memoryCost: 8, timeCost: 1 },
  mandateNoticeDays: FAKE_NOTICE_DAYS,
  encryptionKeys: [{ id: 'development', secret: Buffer.alloc(32, 'development') }],
  paymentEventSecret: `whsec_${Buffer.alloc(32, 'development').toString('base64')}`,
  trustedProxies: [],
  // In development, tests and benchmarks, every member's requests come from one address.
  limits: {
    requestsPerMinute: 1e9,
    authRequestsPer10Minutes: 1e9,
    uploadsPerDay: 1e9,
    uploadBytesPerDay: 1e12,
  },
};

/** For a server on a FakeClock: its access tokens stay valid while the clock advances by years. */
export const FAKE_CLOCK_CONFIG: Config = { ...DEV_CONFIG, accessTokenLifetimeMinutes: 20 * 365 * 24 * 60 };

interface LocalOptions extends Pick<Dependencies, 'clock' | 'logger' | 'config'> {
  databaseUrl: string;
  fileDirectory: string;
}

export type DevDependencies = Dependencies & FakeGatewayDependencies;

interface LocalDependencies {
  dependencies: DevDependencies;
  inbox: SmtpInbox;
  close: () => Promise<void>;
}

/** The production adapters, connected to a migrated database, a directory and a local SMTP inbox; a fake gateway. */
export async function createLocalDependencies(options: LocalOptions): Promise<LocalDependencies> {
  const { databaseUrl, fileDirectory, clock, logger, config } = options;
  const inbox = new SmtpInbox();
  const mailer = createSmtpMailer(await inbox.start(), { name: config.insurer.name, address: 'tandem@example.com' });
  const database = connectDatabase(databaseUrl, logger);
  await saveBackOfficeKey(database, 'development', DEV_BACK_OFFICE_KEY, clock.now());
  return {
    dependencies: {
      database,
      mailer,
      fileStore: createDiskFileStore(fileDirectory),
      clock,
      logger,
      config,
      ...createFakeGatewayDependencies(clock),
    },
    inbox,
    close: async () => {
      mailer.close();
      await Promise.all([inbox.close(), database.close()]);
    },
  };
}
