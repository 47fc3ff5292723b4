import { isDeepStrictEqual } from 'node:util';

import { getTableName } from 'drizzle-orm';

import { RECORD_TABLES } from '@/db/schema';

import type { FakeServer } from './FakeServer';
import { editAtRandom, type Random } from './randomEdits';
import { OTHER_EMAIL, sortChanges, TEST_EMAIL, TEST_PASSWORD, TestDevice } from './TestDevice';

const DAY_MS = 86_400_000;
/** Longer than the longest retry delay and a timeout together. */
const SETTLE_TIME_MS = 6 * 60_000;
const CONTENT_KINDS = ['entry', 'favorite', 'preset', 'customFood'];

/** What the user of a device may rely on, tracked apart from the engine. */
interface Participant {
  device: TestDevice;
  /** The highest `updatedAt` of each record since the last Replace. */
  knownVersions: Map<string, number>;
  /** The account that last received or supplied this diary. */
  ownerEmail: string | undefined;
  /** The user's choice, until the engine has applied it. */
  chosenMode: 'merge' | 'replace' | undefined;
}

function hasContent(device: TestDevice): boolean {
  return device.listRecords().some(({ kind, deleted }) => !deleted && CONTENT_KINDS.includes(kind));
}

/** Lists the keys that `readVersions` uses for the tombstones of `device`. */
function listTombstoneKeys(device: TestDevice): string[] {
  return device
    .listRecords()
    .filter(({ deleted }) => deleted)
    .map(({ kind, id }) => `${getTableName(RECORD_TABLES[kind])}/${id}`);
}

/** Drives three engines through random actions and faults, and collects every broken rule. */
export class Simulation {
  readonly violations: string[] = [];
  /** How often each action and outcome occurred. */
  readonly eventCounts = new Map<string, number>();

  private readonly server: FakeServer;
  private readonly random: Random;
  private readonly participants: Participant[] = [];
  private restoreRecords: () => void;

  constructor(server: FakeServer, random: Random) {
    this.server = server;
    this.random = random;
    this.restoreRecords = server.backUpRecords();
  }

  async run(stepCount: number): Promise<void> {
    for (const clockOffsetMs of [-DAY_MS, 0, DAY_MS]) await this.addParticipant(clockOffsetMs);
    for (let step = 0; step < stepCount; step += 1) {
      await this.performAction(this.random.pick(this.participants));
      await jest.advanceTimersByTimeAsync(this.random.pick([0, 1, 50, 400, 1200, 1200, 20_000]));
      this.participants.forEach((participant) => this.checkVersions(participant));
    }
    await this.checkConvergence();
  }

  private countEvent(name: string): void {
    this.eventCounts.set(name, (this.eventCounts.get(name) ?? 0) + 1);
  }

  private async addParticipant(clockOffsetMs: number): Promise<void> {
    const device = await TestDevice.openSignedIn(this.server);
    const participant: Participant = {
      device,
      knownVersions: new Map(),
      ownerEmail: TEST_EMAIL,
      chosenMode: undefined,
    };
    this.participants.push(participant);
    device.clockOffsetMs = clockOffsetMs;
    device.onStatement = (sql) => this.checkStatement(participant, sql);

    const { network } = device.services;
    const isSigningIn = (): boolean => network.requests.at(-1)?.route === 'POST /auth/login';
    network.getLatencyMs = () => (isSigningIn() ? 0 : this.random.pick([0, 30, 700, 3000]));
    network.getFault = () => {
      if (isSigningIn() || this.random.getFraction() > 0.15) return undefined;
      const fault = this.random.pick(['lostRequest', 'lostResponse', { status: 503 }] as const);
      this.countEvent(typeof fault === 'string' ? fault : 'serverError');
      return fault;
    };
  }

  /**
   * Replacing a diary with content takes the user's choice. So does merging any diary into another
   * account, which must not receive its tombstones.
   */
  private checkStatement(participant: Participant, sql: string): void {
    const { device, chosenMode, ownerEmail } = participant;
    const email = device.engine.state.getState().account?.email;
    if (sql === 'DELETE FROM entries') {
      if (chosenMode !== 'replace' && hasContent(device))
        this.violations.push('Replace without a choice');
      this.countEvent('replaceApplied');
      participant.knownVersions.clear();
      participant.ownerEmail = email;
    } else if (
      sql.startsWith('insert into "sync_state"') &&
      device.engine.state.getState().session
    ) {
      if (email !== ownerEmail) {
        if (chosenMode !== 'merge') this.violations.push('Merge without a choice');
        if (listTombstoneKeys(device).length > 0)
          this.violations.push("Merge with another account's tombstones");
        this.countEvent('mergeIntoOtherAccount');
      }
      participant.ownerEmail = email;
    }
  }

  /** Except by Replace, a record neither disappears from a device nor returns to an older version. */
  private checkVersions(participant: Participant): void {
    const versions = participant.device.readVersions();
    for (const [key, updatedAt] of participant.knownVersions) {
      if ((versions.get(key) ?? -1) < updatedAt)
        this.violations.push(`${key} lost version ${updatedAt}`);
    }
    participant.knownVersions = versions;
  }

  private async signIn({ engine }: TestDevice, email: string): Promise<void> {
    if (engine.state.getState().session) await engine.signOut();
    // It fails while the device is offline.
    await engine.signIn('signIn', { email, password: TEST_PASSWORD }).catch(() => undefined);
  }

  private async chooseRestoreMode(
    participant: Participant,
    mode: 'merge' | 'replace',
  ): Promise<void> {
    const { device, knownVersions, ownerEmail } = participant;
    // Merge into another account deletes the tombstones.
    if (device.engine.state.getState().account?.email !== ownerEmail)
      listTombstoneKeys(device).forEach((key) => knownVersions.delete(key));
    participant.chosenMode = mode;
    await Promise.all([device.engine.chooseRestoreMode(mode), jest.advanceTimersByTimeAsync(1)]);
    participant.chosenMode = undefined;
  }

  private async performAction(participant: Participant): Promise<void> {
    const { device } = participant;
    const { random, server } = this;
    const { restore, session } = device.engine.state.getState();
    const isChoosing = restore.step === 'choosing';
    const actions: Record<string, [weight: number, perform: () => unknown]> = {
      edit: [
        50,
        () => {
          this.countEvent(editAtRandom(device, random));
          this.checkVersions(participant);
        },
      ],
      goOffline: [4, () => device.services.network.setOnline(false)],
      goOnline: [10, () => device.services.network.setOnline(true)],
      setForeground: [4, () => device.engine.setForeground(random.pick([true, true, false]))],
      restart: [4, () => device.restart()],
      signOut: [1, () => device.engine.signOut()],
      switchAccount: [3, () => this.signIn(device, random.pick([TEST_EMAIL, OTHER_EMAIL]))],
      requestRestore: [3, () => device.engine.requestRestore()],
      cancelRestore: [3, () => device.engine.cancelRestore()],
      merge: [isChoosing ? 30 : 0, () => this.chooseRestoreMode(participant, 'merge')],
      replace: [isChoosing ? 20 : 0, () => this.chooseRestoreMode(participant, 'replace')],
      signIn: [session ? 0 : 40, () => this.signIn(device, TEST_EMAIL)],
      backUpServer: [2, () => (this.restoreRecords = server.backUpRecords())],
      restoreServer: [
        1,
        () => {
          this.restoreRecords();
          server.endAllSessions();
        },
      ],
    };
    const choices = Object.entries(actions).flatMap(([name, [weight, perform]]) =>
      Array<[string, () => unknown]>(weight).fill([name, perform]),
    );
    const [name, perform] = random.pick(choices);
    this.countEvent(name);
    await perform();
  }

  /** Ends the faults and brings every device to one account, by Merge where a prompt is open. */
  private async reconnectDevices(): Promise<void> {
    for (const { device } of this.participants) {
      Object.assign(device.services.network, { getFault: () => undefined, getLatencyMs: () => 0 });
      device.services.network.setOnline(true);
      device.engine.cancelRestore();
      device.engine.setForeground(true);
    }
    await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
    for (const participant of this.participants) {
      // A valid session is kept, because a new sign-in uploads everything and would hide a lost change.
      const { session, account } = participant.device.engine.state.getState();
      if (!session || account?.email !== TEST_EMAIL)
        await this.signIn(participant.device, TEST_EMAIL);
      await jest.advanceTimersByTimeAsync(100);
      await this.chooseRestoreMode(participant, 'merge');
    }
    await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
  }

  private async checkConvergence(): Promise<void> {
    await this.reconnectDevices();
    const serverRecords = sortChanges(this.server.listRecords(TEST_EMAIL));
    // With `checkVersions`, equality means that the highest `updatedAt` on any device has won.
    this.participants.forEach((participant, index) => {
      const { device } = participant;
      this.checkVersions(participant);
      if (device.getStatus() !== 'upToDate')
        this.violations.push(`Device ${index} is ${device.getStatus()}`);
      if (!isDeepStrictEqual(device.listRecords(), serverRecords))
        this.violations.push(`Device ${index} differs from the server`);
    });
  }
}
