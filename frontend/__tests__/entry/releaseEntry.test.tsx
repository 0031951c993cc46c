// Runs the real App and store on the native adapters, above simulated native modules.
import '../services/documents/documentSimulator';
import '../services/support/deviceSimulator';
import '../services/support/fileSimulator';
import '../services/support/hapticsSimulator';
import { mmkvSimulator } from '../services/support/mmkvSimulator';
import '../services/support/networkSimulator';
import { DEFAULT_ACTION, notificationSimulator } from '../services/support/notificationSimulator';
import { splashScreenModule } from '../services/support/splashScreenSimulator';

import { act, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { AppRegistry, AppState, Platform } from 'react-native';

import { navigationRef } from '../../app/navigation/navigationRef';
import { parseAlertId } from '../../domain/notifications/notificationIds';
import { createDraft } from '../../domain/reminders/reminderDrafts';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/dates';
import { createNativeServices } from '../../services/createNativeServices';
import { startNativeApp } from '../../startNativeApp';
import { createAppStore } from '../../store/createAppStore';
import { loadStore } from '../../store/loadStore';
import { refreshNotifications } from '../../store/notifications/refreshNotifications';
import { addReminder } from '../../store/reminderActions';
import { completeOnboarding } from '../../store/settingsActions';

/** 08:00 in Paris. */
const DUE_AT = Date.UTC(2027, 2, 10, 7);
const { state: notifications, createResponse } = notificationSimulator;
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.mocked(AppState.addEventListener).mockReturnValue({ remove: jest.fn() });

beforeEach(() => {
  jest.useFakeTimers({ now: DUE_AT - HOUR_MS });
  jest.clearAllMocks();
  mmkvSimulator.reset();
  notificationSimulator.reset();
  Paths.document.list().forEach((entry) => entry.delete());
});

function loadStoredState() {
  const store = createAppStore(createNativeServices());
  loadStore(store);
  return store;
}

function getStoredOccurrenceState(notificationId: string) {
  const { occurrenceId } = parseAlertId(notificationId)!;
  return loadStoredState().getState().history.getRow(occurrenceId)?.state;
}

/** Saves a reminder in an earlier process, lets its alert arrive, and returns the alert's ID. */
async function deliverAlert() {
  notifications.permission = 'granted';
  const store = loadStoredState();
  completeOnboarding(store);
  addReminder(store, createDraft({ title: 'Pay the rent', times: ['08:00'] }, Date.now(), 'Europe/Paris'));
  await refreshNotifications(store);
  notificationSimulator.advanceClock(HOUR_MS);
  return [...notifications.displayed.keys()][0]!;
}

async function renderRegisteredComponent() {
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await act(() => jest.advanceTimersByTimeAsync(500));
}

function listFireTimes() {
  return [...notifications.scheduled.values()].filter(({ trigger }) => !trigger?.repeats).map(({ fireAt }) => fireAt);
}

it('boots a fresh install into onboarding, behind the splash screen', async () => {
  jest.requireActual('../../index');
  expect(splashScreenModule.preventAutoHideAsync).toHaveBeenCalled();
  expect(splashScreenModule.hide).not.toHaveBeenCalled();

  await renderRegisteredComponent();

  expect(navigationRef.getRootState()?.routes).toMatchObject([{ name: 'Onboarding' }]);
  expect(splashScreenModule.hide).toHaveBeenCalled();
});

it('hides the splash screen when the storage cannot be opened', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  mmkvSimulator.faults.isOpen = false;
  startNativeApp(createNativeServices());
  await renderRegisteredComponent();
  expect(splashScreenModule.hide).toHaveBeenCalled();
});

it('deletes a document that an earlier process left in the cache', async () => {
  const document = new File(Paths.cache, 'DocumentPicker', 'invoice.pdf');
  document.create({ intermediates: true });
  startNativeApp(createNativeServices());
  await renderRegisteredComponent();
  expect(document.exists).toBe(false);
});

it('opens the reminder of the alert that launched the app', async () => {
  await notificationSimulator.emitResponse(createResponse(await deliverAlert(), DEFAULT_ACTION));
  startNativeApp(createNativeServices());
  await renderRegisteredComponent();
  expect(navigationRef.getCurrentRoute()?.name).toBe('ReminderDetail');
  expect(screen.getAllByText('Pay the rent')).not.toHaveLength(0);
});

it('completes the occurrence of a Done tap that launched the app', async () => {
  const alertId = await deliverAlert();
  await notificationSimulator.emitResponse(createResponse(alertId, 'done'));
  startNativeApp(createNativeServices());
  await renderRegisteredComponent();
  expect(getStoredOccurrenceState(alertId)).toBe('done');
});

if (Platform.OS === 'android') {
  describe('headless task', () => {
    async function tapInKilledApp(alertId: string, actionIdentifier: string) {
      const response = createResponse(alertId, actionIdentifier);
      startNativeApp(createNativeServices());
      await notificationSimulator.emitResponse(response);
      await notificationSimulator.runTasks(response);
    }

    it('stores Done and dismisses the alert', async () => {
      const alertId = await deliverAlert();
      await tapInKilledApp(alertId, 'done');
      expect(getStoredOccurrenceState(alertId)).toBe('done');
      expect(notifications.displayed.size).toBe(0);
    });

    it('schedules the snoozed alert before it finishes', async () => {
      await tapInKilledApp(await deliverAlert(), 'snooze');
      expect(listFireTimes()).toEqual([DUE_AT + 10 * MINUTE_MS]);
    });

    it('snoozes a snoozed alert again', async () => {
      await tapInKilledApp(await deliverAlert(), 'snooze');
      notificationSimulator.advanceClock(10 * MINUTE_MS);
      await tapInKilledApp([...notifications.displayed.keys()][0]!, 'snooze');
      expect(listFireTimes()).toEqual([DUE_AT + 20 * MINUTE_MS]);
    });

    it('counts a tap once when the app opens later and receives it again', async () => {
      await tapInKilledApp(await deliverAlert(), 'snooze');
      notificationSimulator.advanceClock(3 * MINUTE_MS);
      await renderRegisteredComponent();
      expect(listFireTimes()).toEqual([DUE_AT + 10 * MINUTE_MS]);
    });
  });
}
