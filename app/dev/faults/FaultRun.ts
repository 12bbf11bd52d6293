import { setTimeout } from 'node:timers/promises';
import type { ProductionStack } from '@tandem/server/dev/production/startProductionStack';
import { createDevApi } from '../api/createDevApi';
import { createFaultMember } from './createFaultMember';
import { createRandom, type Random } from './createRandom';
import { decideOpenWrites } from './decideOpenWrites';
import { generateWrite, type Write } from './generateWrite';
import { HeadlessApp } from './HeadlessApp';
import { startFaultProxy } from './startFaultProxy';

const FAULTS = ['appRestart', 'serverKill', 'databaseCut', 'smtpOutage', 'fileStoreOutage'] as const;
const WRITES_PER_STEP = 10;
const WRITES_PER_MEMBER = 50;
const POLL_INTERVAL_MS = 50;
const JOB_POLL_INTERVAL_MS = 500;
const STEP_TIMEOUT_MS = 60_000;

/** Submits writes in steps. Each step injects one fault while its writes, and the earlier ones' decisions, are sent. */
export class FaultRun {
  readonly writes: Write[] = [];
  readonly eventCounts = new Map<string, number>();
  private apps: HeadlessApp[] = [];
  private readonly random: Random;

  constructor(
    private readonly stack: ProductionStack,
    private readonly seed: string,
  ) {
    this.random = createRandom(`${seed}/steps`);
  }

  /** Resolves once every outbox is empty, every write is decided and no job is left. */
  async execute(writeCount: number): Promise<void> {
    const proxy = await startFaultProxy({
      getServer: () => this.stack.getServer(),
      random: createRandom(`${this.seed}/network`),
      countEvent: (name) => this.countEvent(name),
    });
    try {
      await this.launchApps(Math.max(3, Math.ceil(writeCount / WRITES_PER_MEMBER)), proxy.url);
      while (this.writes.length < writeCount) {
        for (const fault of FAULTS) {
          await this.executeStep(fault);
        }
      }
      await this.waitUntil('every outbox is empty', () => this.countEntries() === 0);
      await this.waitUntil('every write is decided', async () => (await this.decideWrites()) === 0);
      await this.waitUntil('no job is left', async () => {
        await this.stack.skipJobDelays();
        await setTimeout(JOB_POLL_INTERVAL_MS);
        return (await this.stack.countJobs()) === 0;
      });
    } finally {
      this.apps.forEach((app) => app.close());
      proxy.close();
    }
  }

  private async launchApps(appCount: number, proxyUrl: string): Promise<void> {
    const api = createDevApi(this.stack.getServer().url, async (to) => {
      await this.waitUntil(`${String(to)} has an email`, () => this.stack.inbox.listEmails(to).length > 0);
      return this.stack.inbox.listEmails(to);
    });
    this.apps = await Promise.all(
      Array.from({ length: appCount }, async () => HeadlessApp.launch(await createFaultMember(api), proxyUrl)),
    );
  }

  private async executeStep(fault: (typeof FAULTS)[number]): Promise<void> {
    for (let index = 0; index < WRITES_PER_STEP; index += 1) {
      await this.submitWrite();
    }
    await Promise.all([this.decideWrites(), this.injectFault(fault)]);
    this.countEvent(fault);
    // The remaining entries meet the next fault too.
    await this.waitUntil('the outboxes shrink', () => this.countEntries() <= WRITES_PER_STEP / 2);
  }

  private async submitWrite(): Promise<void> {
    const app = this.apps[this.random.getInteger(0, this.apps.length - 1)];
    if (!app) {
      throw new RangeError('apps is empty');
    }
    const write = await generateWrite(app.member, this.random);
    await this.waitUntil('the write is stored', () => {
      const session = app.resume();
      if (session) {
        app.submit(session, write);
      }
      return session !== undefined;
    });
    this.writes.push(write);
  }

  private async injectFault(fault: (typeof FAULTS)[number]): Promise<void> {
    const { stack } = this;
    await setTimeout(this.random.getInteger(0, 100));
    switch (fault) {
      case 'appRestart':
        this.apps = await Promise.all(this.apps.map((app) => app.restart()));
        return;
      case 'serverKill':
        return stack.restartServer();
      case 'databaseCut':
        return this.sustainOutage(() => stack.cutDatabaseConnections());
      case 'smtpOutage':
        stack.smtpRelay.setAvailable(false);
        await this.sustainOutage();
        stack.smtpRelay.setAvailable(true);
        return;
      case 'fileStoreOutage':
        await stack.fileVolume.setAvailable(false);
        await this.sustainOutage();
        return stack.fileVolume.setAvailable(true);
    }
  }

  /** Keeps requests and decisions coming for a while, and calls `repeatFault` between them. */
  private async sustainOutage(repeatFault?: () => Promise<void>): Promise<void> {
    for (let remainingCount = this.random.getInteger(3, 8); remainingCount > 0; remainingCount -= 1) {
      this.apps.forEach((app) => app.resume());
      await Promise.all([this.decideWrites(), setTimeout(this.random.getInteger(0, 80)).then(repeatFault)]);
    }
  }

  private decideWrites(): Promise<number> {
    return decideOpenWrites(this.stack, this.writes);
  }

  /** Resumes each app. An app that is signing in counts as full, because its outbox cannot be read. */
  private countEntries(): number {
    const sessions = this.apps.map((app) => app.resume());
    const entries = sessions.flatMap((session) => session?.outbox.state.getState().entries ?? []);
    const refusedEntry = entries.find(({ refusal }) => refusal);
    if (refusedEntry) {
      throw new Error(`the server refused a valid write: ${JSON.stringify(refusedEntry)}`);
    }
    return sessions.includes(undefined) ? Infinity : entries.length;
  }

  private countEvent(name: string): void {
    this.eventCounts.set(name, (this.eventCounts.get(name) ?? 0) + 1);
  }

  private async waitUntil(description: string, isDone: () => boolean | Promise<boolean>): Promise<void> {
    const deadlineMs = Date.now() + STEP_TIMEOUT_MS;
    while (!(await isDone())) {
      const server = this.stack.getServer();
      if (server.hasExited()) {
        throw new Error(`the server crashed while waiting until ${description}: ${server.getErrorOutput()}`);
      }
      if (Date.now() > deadlineMs) {
        throw new Error(`timed out after ${STEP_TIMEOUT_MS} ms while waiting until ${description}`);
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}
