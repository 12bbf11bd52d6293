import { signUpEndpoint, TERMS_VERSION, verifySignUpEndpoint, type Language, type Tokens } from '@tandem/core';
import { buildServer, JOBS, type Server } from '../src/buildServer';
import { runDueJobs } from '../src/jobs/worker';
import { ApiClient } from './ApiClient';
import { DEV_BACK_OFFICE_KEY } from './backOfficeKey';
import type { DevDependencies } from './createLocalDependencies';
import type { FakeClock } from './FakeClock';
import { PaymentSimulator } from './PaymentSimulator';
import type { ReceivedEmail, SmtpInbox } from './SmtpInbox';

export interface SignUpDetails {
  email: string;
  password: string;
  language: Language;
}

export interface SignedInMember extends SignUpDetails, Tokens {
  client: ApiClient;
}

/** The whole server in process, on a FakeClock and without a background worker. Tests and the demo data drive it. */
export class LocalApi {
  readonly server: Server;
  readonly clock: FakeClock;
  /** Sends no bearer token. */
  readonly client: ApiClient;
  readonly backOffice: ApiClient;
  readonly payments: PaymentSimulator;
  private latestJobRun = Promise.resolve();

  constructor(
    readonly dependencies: DevDependencies & { clock: FakeClock },
    readonly inbox: SmtpInbox,
  ) {
    this.server = buildServer(dependencies);
    this.clock = dependencies.clock;
    this.client = new ApiClient(this.server.app);
    this.backOffice = this.client.withToken(DEV_BACK_OFFICE_KEY);
    this.payments = new PaymentSimulator(this.server.app, dependencies);
  }

  /** Waits for the previous run first: a concurrent one could still hold a job that the caller needs finished. */
  runJobs(): Promise<void> {
    this.latestJobRun = Promise.allSettled([this.latestJobRun]).then(() => runDueJobs(this.dependencies, JOBS));
    return this.latestJobRun;
  }

  /** Runs the pending jobs, then returns the emails sent to `to`, newest first. */
  async listEmails(to: string): Promise<ReceivedEmail[]> {
    await this.runJobs();
    return this.inbox.listEmails(to);
  }

  async getLatestCode(to: string): Promise<string> {
    const [email] = await this.listEmails(to);
    const code = /^\d{6}$/m.exec(email?.text ?? '')?.[0];
    if (code === undefined) {
      throw new Error(`the latest email to ${to} has no verification code`);
    }
    return code;
  }

  /** Returns the verification id. */
  async startSignUp(details: SignUpDetails): Promise<string> {
    const terms = { version: TERMS_VERSION, language: details.language, acceptedAt: this.clock.now().toISOString() };
    const { verificationId } = await this.client.call(signUpEndpoint, { body: { ...details, terms } });
    return verificationId;
  }

  async signUp(details: SignUpDetails): Promise<SignedInMember> {
    const verificationId = await this.startSignUp(details);
    const code = await this.getLatestCode(details.email);
    const tokens = await this.client.call(verifySignUpEndpoint, { body: { verificationId, code } });
    return { ...details, ...tokens, client: this.client.withToken(tokens.accessToken) };
  }
}
