import { claimRequestSchema, getToday, listClaimsEndpoint, signInEndpoint } from '@tandem/core';
import { QueryObserver } from '@tanstack/react-query';
import * as v from 'valibot';
import { UnreachableError, ApiError, isRefusal } from '../../src/api/ApiError';
import { buildSubmitMutation } from '../../src/features/claims/claimMutations';
import { buildContributionMutation } from '../../src/features/contributions/buildContributionMutation';
import { createI18n } from '../../src/i18n/createI18n';
import { createCachedRequest } from '../../src/query/createCachedRequest';
import { createServices, type Services } from '../../src/services/createServices';
import type { Session } from '../../src/session/createSession';
import { assembleFakeDevice } from '../device/assembleFakeDevice';
import { writeFile } from '../device/createFakeStorage';
import { createFakePhone, type FakePhone } from '../device/fakePhone';
import type { FaultMember } from './createFaultMember';
import type { Write } from './generateWrite';

/** One member's phone, which runs the app's session, outbox, cache and API client without any screen. */
export class HeadlessApp {
  private session: Session | undefined;
  private pendingSignIn: Promise<void> | undefined;

  private constructor(
    readonly member: FaultMember,
    private readonly apiUrl: string,
    private readonly phone: FakePhone,
    private readonly services: Services,
  ) {}

  static async launch(member: FaultMember, apiUrl: string, phone = createFakePhone()): Promise<HeadlessApp> {
    const services = await createServices(assembleFakeDevice(phone, 'ios').device, apiUrl, createI18n('en'));
    return new HeadlessApp(member, apiUrl, phone, services);
  }

  /** Ends the app at once: the next launch sees nothing that the work in progress stores afterwards. */
  restart(): Promise<HeadlessApp> {
    const phone = createFakePhone(this.phone.getState());
    this.close();
    return HeadlessApp.launch(this.member, this.apiUrl, phone);
  }

  close(): void {
    this.phone.setState({ isServerReachable: false });
    this.services.close();
  }

  /** Does what a member does on returning to the app. Returns the session, or `undefined` while signing in. */
  resume(): Session | undefined {
    const { session } = this.services.sessionManager.state.getState();
    if (!session) {
      // A late refresh request can look like a stolen token, which ends the session.
      this.pendingSignIn ??= this.signIn().finally(() => (this.pendingSignIn = undefined));
      return undefined;
    }
    if (session !== this.session) {
      this.session = session;
      session.lock.unlock();
      this.showClaimList(session);
    }
    void session.synchronize();
    return session;
  }

  /** The write is stored when this returns. */
  submit({ outbox, uploadDirectory }: Session, { kind, id, amountCents, receipts }: Write): void {
    if (kind === 'contribution') {
      void outbox.enqueue(buildContributionMutation({ id, accountId: this.member.accountId, amountCents }));
      return;
    }
    const localReceipts = receipts.map(({ storageKey, ...file }) => {
      const path = `${uploadDirectory}/${crypto.randomUUID()}`;
      writeFile(this.phone, path, file);
      return { storageKey, path, mime: file.mime };
    });
    const request = v.parse(claimRequestSchema, {
      id,
      planId: this.member.insurancePlanId,
      type: 'health',
      benefitCode: 'physiotherapy',
      patientId: null,
      serviceDate: getToday('QC', new Date()),
      providerName: 'Clinique Rivière',
      amountCents,
      attachmentKeys: receipts.map(({ storageKey }) => storageKey),
    });
    void outbox.enqueue(buildSubmitMutation(request, localReceipts));
  }

  /** An observed query is refetched before the outbox removes an entry. */
  private showClaimList(session: Session): void {
    const request = createCachedRequest(session, listClaimsEndpoint, { query: {} }, {});
    const options = { queryKey: request.queryKey, queryFn: () => request.fetchResponse() };
    new QueryObserver(session.queryClient, options).subscribe(() => undefined);
  }

  private async signIn(): Promise<void> {
    const { email, password } = this.member;
    try {
      const tokens = await this.services.publicApi.callEndpoint(signInEndpoint, { body: { email, password } });
      await this.services.sessionManager.startSession(tokens, password, 'signIn');
    } catch (error) {
      const isTransient = error instanceof UnreachableError || (error instanceof ApiError && !isRefusal(error));
      if (!isTransient) {
        throw error;
      }
    }
  }
}
