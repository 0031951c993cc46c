import type { FakeServices } from '../../dev/createFakeServices';

const SIDE_EFFECTS = {
  storage: ['setItem', 'removeItem'],
  snapshotFile: ['write', 'remove'],
  notifier: ['configure', 'schedule', 'cancel', 'cancelAll', 'dismiss'],
} as const;

export interface KillableProcess {
  /** Forwards to the shared fakes until the process is killed. From then on, every write and notifier call throws. */
  services: FakeServices;
  /** Kills the process before or after its `ordinal`-th side effect from now; 1 is the next one. */
  scheduleKill(ordinal: number, timing: 'before' | 'after'): void;
  cancelKill(): void;
  isKilled(): boolean;
}

export function createKillableProcess(sharedServices: FakeServices): KillableProcess {
  let remainingCount = Infinity;
  let killTiming = 'before';
  let isKilled = false;

  function guardSideEffects<Service extends object>(
    service: Service,
    methodNames: readonly (keyof Service)[],
  ): Service {
    const guardedMethods = methodNames.map((name) => [
      name,
      (...args: unknown[]) => {
        remainingCount -= 1;
        if (remainingCount === 0 && killTiming === 'before') isKilled = true;
        if (isKilled) throw new Error(`The process was killed before ${String(name)}`);
        isKilled = remainingCount === 0;
        return (service[name] as (...args: unknown[]) => unknown)(...args);
      },
    ]);
    return Object.assign(Object.create(service), Object.fromEntries(guardedMethods));
  }

  return {
    services: {
      ...sharedServices,
      storage: guardSideEffects(sharedServices.storage, SIDE_EFFECTS.storage),
      snapshotFile: guardSideEffects(sharedServices.snapshotFile, SIDE_EFFECTS.snapshotFile),
      notifier: guardSideEffects(sharedServices.notifier, SIDE_EFFECTS.notifier),
    },
    scheduleKill(ordinal, timing) {
      remainingCount = ordinal;
      killTiming = timing;
    },
    cancelKill() {
      remainingCount = Infinity;
    },
    isKilled: () => isKilled,
  };
}
