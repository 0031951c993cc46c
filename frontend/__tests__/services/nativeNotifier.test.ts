import { notificationSimulator } from './support/notificationSimulator';

import { AndroidImportance, IosAuthorizationStatus } from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeNotifier } from '../../services/notifier/nativeNotifier';
import { registerNotificationActionTask } from '../../services/notifier/notificationActionTask';
import { buildRequest, MINUTE_MS, NOW } from './support/notificationRequests';

const LABELS = { channelName: 'Reminders', doneAction: 'Done', snoozeAction: 'Snooze' };
const { state, permissionsModule, taskManagerModule, createResponse } = notificationSimulator;
const notifier = createNativeNotifier();

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  notificationSimulator.reset();
  state.permission = 'granted';
  await notifier.configure(LABELS);
});

async function scheduleFutureRequest(request = buildRequest('a', NOW + MINUTE_MS)) {
  await notifier.schedule(request);
  return state.scheduled.get(request.id)!;
}

it('schedules the text as a time-sensitive notification with sound', async () => {
  const { content } = await scheduleFutureRequest();
  expect(content).toMatchObject({ title: 'Vitamin D', body: '08:00', sound: true, interruptionLevel: 'timeSensitive' });
});

it('gives an occurrence Done and Snooze, which open the app on iOS only', async () => {
  const { content } = await scheduleFutureRequest();
  const options = { opensAppToForeground: Platform.OS === 'ios' };
  expect(state.categories.get(content.categoryIdentifier!)).toEqual([
    { identifier: 'done', buttonTitle: 'Done', options },
    { identifier: 'snooze', buttonTitle: 'Snooze', options },
  ]);
});

it('gives no actions to a notification without an occurrence', async () => {
  const { content } = await scheduleFutureRequest({ ...buildRequest('a', NOW + MINUTE_MS), occurrenceId: undefined });
  expect(content).not.toHaveProperty('categoryIdentifier');
});

it('replaces the action titles after a language change', async () => {
  await notifier.configure({ channelName: 'Rappels', doneAction: 'Fait', snoozeAction: 'Reporter' });
  expect([...state.categories.values()]).toMatchObject([[{ buttonTitle: 'Fait' }, { buttonTitle: 'Reporter' }]]);
});

it('shows a notification in the foreground without touching the badge', async () => {
  expect(await notificationSimulator.receiveInForeground(await scheduleFutureRequest())).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

it('reports that only Android drops the alerts of an unused app', () => {
  expect(notifier.dropsAlertsWhenUnused).toBe(Platform.OS === 'android');
});

it('ignores a response that is none of its actions', async () => {
  const listener = jest.fn();
  await notifier.schedule(buildRequest('a'));
  await notificationSimulator.emitResponse(createResponse('a', 'com.apple.UNNotificationDismissActionIdentifier'));
  notifier.subscribeToActions(listener)();
  expect(listener).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  it('counts a provisional permission as granted', async () => {
    permissionsModule.getPermissionsAsync.mockResolvedValueOnce({
      status: 'undetermined',
      granted: false,
      canAskAgain: true,
      ios: { status: IosAuthorizationStatus.PROVISIONAL },
    });
    expect(await notifier.getPermission()).toBe('granted');
  });

  it('registers no background task', () => {
    registerNotificationActionTask(jest.fn());
    expect(state.taskNames.size).toBe(0);
  });
} else {
  it.each([
    { type: 'date', fireAt: NOW + MINUTE_MS },
    { type: 'date', fireAt: NOW },
    { type: 'repeating', periodSeconds: 60 },
  ] as const)('delivers %j on the high-importance channel', async (trigger) => {
    await notifier.schedule({ ...buildRequest('a'), trigger });
    notificationSimulator.advanceClock(MINUTE_MS);
    const channel = state.channels.get(state.displayed.get('a')!.trigger!.channelId!);
    expect(channel).toMatchObject({ name: 'Reminders', importance: AndroidImportance.HIGH });
  });

  it('reports a channel that the user turned off', async () => {
    state.channels.forEach((channel) => (channel.importance = AndroidImportance.NONE));
    expect(await notifier.getPermission()).toBe('channelDisabled');
  });

  it('reports denied when the runtime permission is held but notifications are off', async () => {
    permissionsModule.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: true, canAskAgain: true });
    expect(await notifier.getPermission()).toBe('denied');
  });

  describe('notification action task', () => {
    beforeEach(() => notifier.schedule(buildRequest('a')));

    it('reads the occurrence ID from the unmapped payload', async () => {
      const handleAction = jest.fn();
      registerNotificationActionTask(handleAction);
      await notificationSimulator.runTasks(createResponse('a', 'snooze'));
      expect(handleAction.mock.calls).toEqual([
        [{ type: 'snooze', notificationId: 'a', occurrenceId: 'occurrence-a' }],
      ]);
    });

    it('finishes only after the action is handled', async () => {
      const events: string[] = [];
      taskManagerModule.notifyTaskFinishedAsync.mockImplementationOnce(() => events.push('finished'));
      registerNotificationActionTask(async () => {
        await new Promise((resolve) => setTimeout(resolve, 100));
        events.push('handled');
      });
      const taskRun = notificationSimulator.runTasks(createResponse('a', 'done'));
      await jest.advanceTimersByTimeAsync(100);
      await taskRun;
      expect(events).toEqual(['handled', 'finished']);
    });

    it('ignores a payload that is not a response', async () => {
      const handleAction = jest.fn();
      registerNotificationActionTask(handleAction);
      await notificationSimulator.runTasks({ notification: null, data: {} });
      expect(handleAction).not.toHaveBeenCalled();
    });
  });
}
