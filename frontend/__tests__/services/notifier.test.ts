import { DEFAULT_ACTION, notificationSimulator } from './support/notificationSimulator';

import { createFakeDevice } from '../../dev/fakeDevice';
import { createFakeNotifier } from '../../dev/fakeNotifier';
import { createNativeNotifier } from '../../services/notifier/nativeNotifier';
import type { NotificationAction } from '../../services/notifier/Notifier';
import type { SystemPermission } from './support/notificationPayloads';
import { buildRequest, MINUTE_MS, NOW } from './support/notificationRequests';

function createFakeHarness(permission: SystemPermission = 'granted') {
  const device = createFakeDevice({ now: NOW });
  const notifier = createFakeNotifier({ device, permission });
  return {
    notifier,
    advanceClock: device.advanceClock,
    setPromptAnswer: notifier.setPromptAnswer,
    tapNotification: async (id: string, type: NotificationAction['type']) => notifier.tapNotification(id, type),
  };
}

function createNativeHarness(permission: SystemPermission = 'granted') {
  jest.useFakeTimers({ now: NOW });
  notificationSimulator.reset();
  notificationSimulator.state.permission = permission;
  return {
    notifier: createNativeNotifier(),
    advanceClock: notificationSimulator.advanceClock,
    setPromptAnswer: (answer: SystemPermission) => void (notificationSimulator.state.promptAnswer = answer),
    tapNotification: (id: string, type: NotificationAction['type']) =>
      notificationSimulator.emitResponse(
        notificationSimulator.createResponse(id, type === 'open' ? DEFAULT_ACTION : type),
      ),
  };
}

describe.each([
  ['fake', createFakeHarness],
  ['native', createNativeHarness],
])('Notifier contract: %s', (_name, createHarness) => {
  describe('permission', () => {
    it.each(['granted', 'undetermined', 'denied'] as const)('reports %s', async (permission) => {
      expect(await createHarness(permission).notifier.getPermission()).toBe(permission);
    });

    it.each(['granted', 'denied'] as const)('returns and keeps the prompt answer %s', async (answer) => {
      const { notifier, setPromptAnswer } = createHarness('undetermined');
      setPromptAnswer(answer);
      expect(await notifier.requestPermission()).toBe(answer);
      expect(await notifier.getPermission()).toBe(answer);
    });

    it('stays denied when requested again', async () => {
      expect(await createHarness('denied').notifier.requestPermission()).toBe('denied');
    });

    it('displays nothing while denied', async () => {
      const { notifier, advanceClock } = createHarness('denied');
      await notifier.schedule(buildRequest('a', NOW + MINUTE_MS));
      advanceClock(MINUTE_MS);
      expect(await notifier.listDisplayedIds()).toEqual([]);
    });
  });

  describe('scheduling', () => {
    it('displays a request at its time and not before', async () => {
      const { notifier, advanceClock } = createHarness();
      await notifier.schedule(buildRequest('a', NOW + MINUTE_MS));
      advanceClock(MINUTE_MS - 1);
      expect(await notifier.listDisplayedIds()).toEqual([]);
      advanceClock(1);
      expect(await notifier.listDisplayedIds()).toEqual(['a']);
      expect(await notifier.listScheduledIds()).toEqual([]);
    });

    it.each([0, -MINUTE_MS])('displays a request due in %i ms at once', async (offsetMs) => {
      const { notifier } = createHarness();
      await notifier.schedule(buildRequest('a', NOW + offsetMs));
      expect(await notifier.listDisplayedIds()).toEqual(['a']);
    });

    it('displays a request that is due within the current second', async () => {
      const { notifier, advanceClock } = createHarness();
      await notifier.schedule(buildRequest('a', NOW + 300));
      advanceClock(2000);
      expect(await notifier.listDisplayedIds()).toEqual(['a']);
    });

    it('replaces the request with the same ID', async () => {
      const { notifier, advanceClock } = createHarness();
      await notifier.schedule(buildRequest('a', NOW + MINUTE_MS));
      await notifier.schedule(buildRequest('a', NOW + 5 * MINUTE_MS));
      advanceClock(MINUTE_MS);
      expect(await notifier.listScheduledIds()).toEqual(['a']);
      expect(await notifier.listDisplayedIds()).toEqual([]);
    });

    it('replaces a scheduled request with one that is already due', async () => {
      const { notifier } = createHarness();
      await notifier.schedule(buildRequest('a', NOW + MINUTE_MS));
      await notifier.schedule(buildRequest('a', NOW));
      expect(await notifier.listScheduledIds()).toEqual([]);
    });

    it('displays a repeating request in every period', async () => {
      const { notifier, advanceClock } = createHarness();
      await notifier.schedule({ ...buildRequest('a'), trigger: { type: 'repeating', periodSeconds: 3600 } });
      advanceClock(60 * MINUTE_MS);
      await notifier.dismiss('a');
      advanceClock(60 * MINUTE_MS);
      expect(await notifier.listDisplayedIds()).toEqual(['a']);
      expect(await notifier.listScheduledIds()).toEqual(['a']);
    });

    it('keeps every printable ASCII character of an ID', async () => {
      const id = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));
      const { notifier } = createHarness();
      await notifier.schedule(buildRequest(id, NOW + MINUTE_MS));
      expect(await notifier.listScheduledIds()).toEqual([id]);
    });

    it('cancels one request and ignores an unknown ID', async () => {
      const { notifier } = createHarness();
      await notifier.schedule(buildRequest('a', NOW + MINUTE_MS));
      await notifier.schedule(buildRequest('b', NOW + MINUTE_MS));
      await notifier.cancel('a');
      await notifier.cancel('unknown');
      expect(await notifier.listScheduledIds()).toEqual(['b']);
    });

    it('cancels all requests', async () => {
      const { notifier } = createHarness();
      await notifier.schedule(buildRequest('a', NOW + MINUTE_MS));
      await notifier.cancelAll();
      expect(await notifier.listScheduledIds()).toEqual([]);
    });

    it('removes a displayed notification on dismiss, not on cancel', async () => {
      const { notifier } = createHarness();
      await notifier.schedule(buildRequest('a'));
      await notifier.cancel('a');
      expect(await notifier.listDisplayedIds()).toEqual(['a']);
      await notifier.dismiss('a');
      expect(await notifier.listDisplayedIds()).toEqual([]);
    });
  });

  describe('actions', () => {
    const listener = jest.fn();
    afterEach(() => listener.mockClear());

    it.each(['done', 'snooze', 'open'] as const)('delivers %s with the occurrence ID', async (type) => {
      const { notifier, tapNotification } = createHarness();
      await notifier.schedule(buildRequest('a'));
      const unsubscribe = notifier.subscribeToActions(listener);
      await tapNotification('a', type);
      unsubscribe();
      expect(listener.mock.calls).toEqual([[{ type, notificationId: 'a', occurrenceId: 'occurrence-a' }]]);
    });

    it('delivers open for a notification without an occurrence', async () => {
      const { notifier, tapNotification } = createHarness();
      await notifier.schedule({ ...buildRequest('a'), occurrenceId: undefined });
      const unsubscribe = notifier.subscribeToActions(listener);
      await tapNotification('a', 'open');
      unsubscribe();
      expect(listener.mock.calls).toEqual([[{ type: 'open', notificationId: 'a' }]]);
    });

    it('delivers the action that launched the app to the first subscriber only', async () => {
      const { notifier, tapNotification } = createHarness();
      await notifier.schedule(buildRequest('a'));
      await tapNotification('a', 'open');
      notifier.subscribeToActions(listener)();
      notifier.subscribeToActions(listener)();
      expect(listener).toHaveBeenCalledTimes(1);
    });

    it('delivers nothing after unsubscribing', async () => {
      const { notifier, tapNotification } = createHarness();
      await notifier.schedule(buildRequest('a'));
      notifier.subscribeToActions(listener)();
      await tapNotification('a', 'done');
      expect(listener).not.toHaveBeenCalled();
    });
  });
});

describe('fakeNotifier', () => {
  it('keeps only the soonest 64 requests', async () => {
    const { notifier } = createFakeHarness();
    for (let minutes = 65; minutes > 0; minutes -= 1) {
      await notifier.schedule(buildRequest(`${minutes}`, NOW + minutes * MINUTE_MS));
    }
    expect(await notifier.listScheduledIds()).toHaveLength(64);
    expect(notifier.getState().droppedIds).toEqual(['65']);
  });

  it('logs the deliveries of one clock change in order of their fire times', async () => {
    const { notifier, advanceClock } = createFakeHarness();
    await notifier.schedule({ ...buildRequest('repeating'), trigger: { type: 'repeating', periodSeconds: 120 } });
    await notifier.schedule(buildRequest('once', NOW + 3 * MINUTE_MS));
    advanceClock(5 * MINUTE_MS);
    expect(notifier.getState().deliveryLog).toMatchObject([
      { id: 'repeating', deliveredAt: NOW + 2 * MINUTE_MS },
      { id: 'once', deliveredAt: NOW + 3 * MINUTE_MS },
      { id: 'repeating', deliveredAt: NOW + 4 * MINUTE_MS },
    ]);
  });
});
