import assert from 'node:assert/strict';

import { createFakeServices, type FakeServices } from '../../dev/createFakeServices';
import { getOrCreate } from '../../domain/getOrCreate';
import { createRadarBuilder } from '../../domain/radar/createRadarBuilder';
import type { HistoryRow } from '../../domain/records/historyRow';
import { DAY_MS, MINUTE_MS } from '../../domain/time/dates';
import type { AppStore } from '../../store/AppStore';
import { createAppStore } from '../../store/createAppStore';
import { purgeDeletedReminders } from '../../store/deletionActions';
import { launchStore, resumeStore } from '../../store/startStore';
import { createKillableProcess, type KillableProcess } from '../support/killableProcess';
import { createRandom, type Random } from '../support/seededRandom';
import { checkDeliveries, checkState, checkTransition } from './invariants';
import type { Observation } from './oracle';
import { pickStep, tapAlert, type Step } from './steps';

const START = Date.UTC(2027, 0, 1, 9);
const KILL_PROBABILITY = 0.15;
const LOGGED_STEP_COUNT = 12;

export interface SimulationResult {
  stepCount: number;
  killCount: number;
  dueAlertCount: number;
}

type PartitionCache = Map<string, [string, HistoryRow][]>;

function parsePartition(text: string): [string, HistoryRow][] {
  return JSON.parse(text).map((row: HistoryRow) => [`${row.reminderId}@${row.date}T${row.time}`, row]);
}

/** Reads the records from the raw storage, so that a fault in the store's caches or indexes cannot hide one. */
function observeStorage({ storage, device }: FakeServices, partitionsByText: PartitionCache): Observation {
  const entries = storage.getEntries();
  const { generation } = JSON.parse(entries.manifest!);
  const readValue = (name: string) => JSON.parse(entries[`${generation}/${name}`]!);
  const reminderIds: string[] = readValue('reminderIds');
  const rows = Object.keys(entries)
    .filter((key) => key.startsWith(`${generation}/history/`))
    .flatMap((key) => getOrCreate(partitionsByText, entries[key]!, () => parsePartition(entries[key]!)));
  const rowsById = new Map(rows);
  assert.equal(rowsById.size, rows.length, 'An occurrence is recorded twice');
  const reminders = Object.fromEntries(reminderIds.map((id) => [id, readValue(`reminder/${id}`)]));
  return { now: device.getNow(), reminders, rows: rowsById };
}

class Simulation {
  readonly result: SimulationResult = { stepCount: 0, killCount: 0, dueAlertCount: 0 };
  readonly log: string[] = [];
  private readonly services = createFakeServices({ now: START, permission: 'granted' });
  private readonly partitionsByText: PartitionCache = new Map();
  private buildRadarIncrementally = createRadarBuilder();
  private process!: KillableProcess;
  private store!: AppStore;
  private observation!: Observation;

  constructor(
    private readonly random: Random,
    private readonly usualGapMin: number,
  ) {
    this.services.device.createUuid = random.createUuid;
    this.services.notifier.setDropsAlertsWhenUnused(random.nextBoolean(0.5));
  }

  async run(): Promise<void> {
    this.startProcess();
    await launchStore(this.store);
    this.observation = observeStorage(this.services, this.partitionsByText);
    while (this.services.device.getNow() < START + 365 * DAY_MS) {
      this.advanceClock();
      await this.openApp();
      for (let count = this.random.nextInteger(0, 4); count > 0; count--) {
        await this.runStep(pickStep({ random: this.random, store: this.store, services: this.services }));
      }
    }
  }

  private startProcess(): void {
    this.process = createKillableProcess(this.services);
    this.store = createAppStore(this.process.services);
    this.buildRadarIncrementally = createRadarBuilder();
  }

  private advanceClock(): void {
    const { device, notifier } = this.services;
    // Mostly minutes, hours or days, and now and then weeks.
    const maxMinutes = this.random.nextBoolean(0.015)
      ? 50_000
      : this.random.pickElement([20, 240, this.usualGapMin, 3 * this.usualGapMin]);
    const deliveredCount = notifier.getState().deliveryLog.length;
    // An alert that a time zone change fired at once took one of the 60 requests of the last refresh.
    const lateAlerts = notifier.getState().deliveryLog.filter(({ deliveredAt }) => deliveredAt === device.getNow());
    device.advanceClock(this.random.nextInteger(1, maxMinutes) * MINUTE_MS);
    this.log.push(`${new Date(device.getNow()).toISOString()} the app was closed until now`);
    const delivered = notifier.getState().deliveryLog.slice(deliveredCount);
    this.result.dueAlertCount += checkDeliveries(this.observation, device.getNow(), delivered, lateAlerts.length);
  }

  /** Brings the process to the foreground, or starts a new one: by a launch, or headless by a tap on an alert. */
  private async openApp(): Promise<void> {
    if (this.random.nextBoolean(0.5))
      return this.runStep({ description: 'resume', run: () => resumeStore(this.store) });
    this.startProcess();
    const { random, store, services } = this;
    const headlessStep = random.nextBoolean(0.4) ? tapAlert({ random, store, services }) : undefined;
    return this.runStep(headlessStep ?? { description: 'launch', run: () => launchStore(store) });
  }

  /** Returns true when the process was killed, and then launches a new one. */
  private async runKillable(step: Step): Promise<boolean> {
    const { process, store, random } = this;
    if (random.nextBoolean(KILL_PROBABILITY)) {
      const maxOrdinal = random.pickElement([4, 8, 70, step.replacesAllData ? 600 : 8]);
      process.scheduleKill(random.nextInteger(1, maxOrdinal), random.pickElement(['before', 'after'] as const));
    }
    try {
      await step.run();
    } catch (error) {
      if (!process.isKilled()) throw error;
    }
    await store.runtime.lastNotificationRefresh;
    process.cancelKill();
    if (!process.isKilled()) return false;

    this.log.push('the process was killed');
    this.result.killCount += 1;
    this.startProcess();
    await launchStore(this.store);
    await purgeDeletedReminders(this.store);
    return true;
  }

  private async runStep(step: Step): Promise<void> {
    const { device, notifier } = this.services;
    this.log.push(`${new Date(device.getNow()).toISOString()} ${step.description}`);
    const before = this.observation;
    const deliveredCount = notifier.getState().deliveryLog.length;
    const wasKilled = await this.runKillable(step);
    const after = observeStorage(this.services, this.partitionsByText);
    checkTransition({
      step,
      before,
      after,
      wasKilled,
      delivered: notifier.getState().deliveryLog.slice(deliveredCount),
    });
    const state = this.store.getState();
    checkState(after, state, notifier.getState(), this.buildRadarIncrementally(state.data.reminders, state));
    this.observation = after;
    this.result.stepCount += 1;
  }
}

/**
 * Runs a year of use through the real store and the fakes. Rejects, naming the last steps, when an invariant fails.
 * A larger `usualGapMin`, the usual time between two uses of the app, gives fewer steps.
 */
export async function simulateYear(seed: number, usualGapMin = 2_000): Promise<SimulationResult> {
  const simulation = new Simulation(createRandom(seed), usualGapMin);
  try {
    await simulation.run();
  } catch (error) {
    const lastSteps = simulation.log.slice(-LOGGED_STEP_COUNT).join('\n');
    throw new Error(`Seed ${seed}: ${error}\nLast steps:\n${lastSteps}`, { cause: error });
  }
  return simulation.result;
}
