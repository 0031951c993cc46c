import { DAY_MS, HOUR_MS } from '../../domain/time/dates';
import { deleteReminders } from '../../store/deletionActions';
import { enableNotifications, sendTestAlert } from '../../store/notificationActions';
import { finishOccurrence } from '../../store/occurrenceActions';
import { updateSettings } from '../../store/settingsActions';
import { formatInstant, parseInstant } from '../support/builders';
import { getOccurrenceId, launchTestStore, type TestStore } from '../support/launchTestStore';

const TWO_DOSES = { recurrence: 'daily' as const, times: ['08:00', '20:00'] };
const TWELVE_TIMES = Array.from({ length: 12 }, (_, index) => `${index + 10}:00`);
const PROMPT_TEXT = 'Open Aviso to keep your alerts coming.';

let app: TestStore;

beforeEach(async () => {
  app = await launchTestStore({ now: '07:00' });
});

afterEach(() => jest.restoreAllMocks());

async function listPending() {
  await app.waitForRefresh();
  return app.services.notifier.getState().pending;
}

async function listPrompts() {
  return (await listPending()).filter(({ body }) => body.includes(PROMPT_TEXT));
}

describe('alerts', () => {
  test.each([
    ['00:00', ['08:00', '20:00']],
    ['12:00', ['20:00', '2027-03-11 08:00']],
    ['23:59', ['2027-03-11 08:00', '2027-03-11 20:00']],
  ])('two doses saved at %s show twice today and next alert at %j', async (now, expectedTimes) => {
    app = await launchTestStore({ now });
    app.addReminder(TWO_DOSES);

    expect(app.describeRadar().today).toHaveLength(2);
    expect((await app.listPendingTimes()).slice(0, 2)).toEqual(expectedTimes);
  });

  test('each offset has an alert', async () => {
    app.addReminder({ startDate: '2027-03-20', alertOffsetsMin: [0, 60, 10_080] });

    expect(await app.listPendingTimes()).toEqual(['2027-03-13 09:00', '2027-03-20 08:00', '2027-03-20 09:00']);
  });

  test('an alert years ahead is scheduled', async () => {
    app.addReminder({ startDate: '2037-01-15' });

    expect(await app.listPendingTimes()).toEqual(['2037-01-15 09:00']);
  });

  test('an occurrence saved after its only advance alert alerts at its due time', async () => {
    app.addReminder({ alertOffsetsMin: [1_440] });

    expect(await app.listPendingTimes()).toEqual(['09:00']);
  });

  test.each(['done', 'skipped'] as const)('%s cancels every alert of the occurrence', async (state) => {
    const id = app.addReminder({ alertOffsetsMin: [0, 30, 60] });
    await app.waitForRefresh();
    finishOccurrence(app.store, getOccurrenceId(id, '09:00'), state);

    expect(await app.listPendingTimes()).toEqual([]);
  });

  test('deleting a reminder dismisses its displayed alert', async () => {
    const id = app.addReminder();
    await app.resumeAt('09:05');
    deleteReminders(app.store, [id]);
    await app.waitForRefresh();

    expect(app.services.notifier.getState().displayed).toEqual([]);
  });

  test('the displayed alert of a missed occurrence stays', async () => {
    app.addReminder();
    await app.resumeAt('2027-03-12 09:05');

    expect(app.services.notifier.getState().displayed).toHaveLength(1);
  });
});

describe('the budget', () => {
  test('two doses a day last 29 days', async () => {
    app.addReminder(TWO_DOSES);
    await app.waitForRefresh();

    expect(app.store.getState().alertStatus).toEqual({
      scheduledThrough: parseInstant('2027-04-08 20:00'),
      hasUnscheduledAlerts: true,
      hasFailed: false,
    });
  });

  test('twelve doses with three alerts each last under 2 days', async () => {
    app.addReminder({ recurrence: 'daily', times: TWELVE_TIMES, alertOffsetsMin: [0, 10, 20] });
    await app.waitForRefresh();

    expect(formatInstant(app.store.getState().alertStatus.scheduledThrough!)).toBe('2027-03-11 17:00');
  });

  test('the first unscheduled alert fires as a refresh prompt with its own text', async () => {
    app.addReminder({ ...TWO_DOSES, title: 'Feed the cat' });

    expect((await listPrompts())[0]).toMatchObject({
      fireAt: parseInstant('2027-04-09 08:00'),
      title: 'Feed the cat',
      body: `Today at 08:00\n${PROMPT_TEXT}`,
    });
  });

  test('a generic prompt repeats with a period of the scheduled span plus 24 hours', async () => {
    app.addReminder(TWO_DOSES);
    const spanMs = parseInstant('2027-04-08 20:00') - parseInstant('07:00');

    expect((await listPrompts())[1]!.trigger).toEqual({ type: 'repeating', periodSeconds: (spanMs + DAY_MS) / 1000 });
  });

  test('opening the app dismisses the generic prompt', async () => {
    app.addReminder(TWO_DOSES);
    await app.resumeAt('2027-04-12 07:00');

    expect(app.services.notifier.getState().displayed.filter(({ occurrenceId }) => !occurrenceId)).toEqual([]);
  });

  test('no prompt is scheduled when every alert is', async () => {
    app.addReminder({ ...TWO_DOSES, endDate: '2027-04-08' });

    expect(await listPrompts()).toEqual([]);
  });

  test('a system that drops the alerts of an unused app always gets a prompt within 60 days', async () => {
    app.services.notifier.setDropsAlertsWhenUnused(true);
    app.addReminder({ startDate: '2028-01-15' });

    expect(await listPrompts()).toMatchObject([
      { trigger: { type: 'repeating', periodSeconds: (60 * DAY_MS) / 1000 } },
    ]);
  });

  test('alerts, prompts and the test alert fit in 64 requests', async () => {
    app.addReminder({ recurrence: 'daily', times: TWELVE_TIMES, alertRepeat: { intervalMin: 5, count: 11 } });
    await sendTestAlert(app.store);

    expect(await listPending()).toHaveLength(64);
    expect(app.services.notifier.getState().droppedIds).toEqual([]);
  });

  test('repeats leave the first alerts of other reminders in place', async () => {
    app.addReminder({ recurrence: 'daily', times: TWELVE_TIMES, alertRepeat: { intervalMin: 5, count: 11 } });
    app.addReminder({ title: 'Pay the rent', startDate: '2027-03-13' });

    expect((await listPending()).filter(({ title }) => title === 'Pay the rent')).toMatchObject([
      { body: 'Today at 09:00' },
    ]);
  });
});

describe('the text', () => {
  const MEDICINE = { title: 'Metformin', type: 'health' as const, health: { doseLabel: '500 mg' } };

  test('of a health reminder hides its name and dose until the user allows them', async () => {
    app.addReminder(MEDICINE);

    expect(await listPending()).toMatchObject([{ title: 'Health reminder', body: 'Today at 09:00' }]);
  });

  test('of health reminders that share a time is numbered', async () => {
    app.addReminder(MEDICINE);
    app.addReminder(MEDICINE);

    expect((await listPending()).map(({ title }) => title)).toEqual(['Health reminder 1', 'Health reminder 2']);
  });

  test('of a health reminder shows its name and dose once allowed', async () => {
    app.addReminder(MEDICINE);
    await app.waitForRefresh();
    updateSettings(app.store, { showsHealthDetailsInAlerts: true });

    expect(await listPending()).toMatchObject([{ title: 'Metformin', body: 'Today at 09:00 · 500 mg' }]);
  });

  test('counts days from the day on which the alert fires', async () => {
    app.addReminder({ startDate: '2027-03-20', alertOffsetsMin: [0, 1_440] });

    expect((await listPending()).map(({ body }) => body)).toEqual(['Tomorrow at 09:00', 'Today at 09:00']);
  });

  test('and the action labels follow a change of language', async () => {
    app.addReminder();
    await app.waitForRefresh();
    updateSettings(app.store, { language: 'es' });

    expect((await listPending())[0]!.body).toMatch(/^Hoy/);
    expect(app.services.notifier.getState().labels?.snoozeAction).not.toBe('Snooze');
  });
});

describe('a refresh', () => {
  test('schedules the alerts once permission is granted', async () => {
    app = await launchTestStore({ permission: 'denied' });
    app.addReminder();
    expect(await app.listPendingTimes()).toEqual([]);

    app.services.notifier.setPermission('granted');
    await app.resumeAt('07:05');
    expect(await app.listPendingTimes()).toEqual(['09:00']);
  });

  test('follows the system prompt', async () => {
    app = await launchTestStore({ permission: 'undetermined' });
    app.addReminder();
    await enableNotifications(app.store);

    expect(await app.listPendingTimes()).toEqual(['09:00']);
  });

  test('after a change submits only the new requests', async () => {
    app.addReminder();
    await app.waitForRefresh();
    app.services.notifier.clearCalls();
    app.addReminder({ times: ['10:00'] });
    await app.waitForRefresh();

    expect(app.services.notifier.getCalls().map(({ method }) => method)).toEqual(['schedule']);
  });

  test('on return to the foreground submits every request again and cancels none', async () => {
    app.addReminder({ alertOffsetsMin: [0, 30] });
    await app.waitForRefresh();
    app.services.notifier.clearCalls();
    await app.resumeAt('07:05');

    expect(app.services.notifier.getCalls().map(({ method }) => method)).toEqual(['schedule', 'schedule']);
  });

  test('keeps a request that the system is late to deliver', async () => {
    app.addReminder();
    const [request] = await listPending();
    jest.spyOn(app.services.notifier, 'listScheduledIds').mockResolvedValue([request!.id]);
    app.services.notifier.clearCalls();
    await app.resumeAt('09:20');

    expect(app.services.notifier.getCalls()).toEqual([]);
  });

  test('does not show again an alert that fires while it runs', async () => {
    app.addReminder();
    await app.waitForRefresh();
    const resuming = app.resumeAt('08:00');
    const { getPermission } = app.services.notifier;
    jest.spyOn(app.services.notifier, 'getPermission').mockImplementation(() => {
      app.services.device.advanceClock(HOUR_MS);
      return getPermission();
    });
    await resuming;

    expect(app.listDeliveredTimes()).toEqual(['09:00']);
  });

  test('reports a request that the system refuses', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    app.services.notifier.setSchedulingFails(true);
    app.addReminder();
    await app.waitForRefresh();

    expect(app.store.getState().alertStatus).toMatchObject({ hasFailed: true, scheduledThrough: null });
  });
});
