import fc from 'fast-check';

import { EMPTY_HISTORY } from '../../../domain/history/HistoryReader';
import type { Alert } from '../../../domain/notifications/listAlerts';
import { createAlertId } from '../../../domain/notifications/notificationIds';
import {
  planNotificationSchedule,
  type NotificationSchedule,
} from '../../../domain/notifications/notificationSchedule';
import { indexById } from '../../../domain/records/recordLists';
import { createReminder } from '../../../domain/reminders/saveReminder';
import { DAY_MS, MINUTE_MS } from '../../../domain/time/dates';
import { findUnfinished, listExpectedAlerts, type ExpectedAlert } from '../../simulation/oracle';
import { draftArbitrary, PROPERTY_SEED, timeZoneArbitrary } from '../../support/arbitraries';
import { createTestId, parseInstant } from '../../support/builders';

/** The oracle lists the alerts of this span. */
const SPAN_MS = 20 * DAY_MS;

interface PlannedCase {
  schedule: NotificationSchedule;
  expectedAlerts: ExpectedAlert[];
  now: number;
}

function assertForAnyReminders(check: (plannedCase: PlannedCase) => void) {
  const property = fc.property(
    fc.array(draftArbitrary, { maxLength: 8 }),
    fc.nat(24 * 60),
    timeZoneArbitrary,
    (drafts, minuteCount, timeZone) => {
      const now = parseInstant('00:00') + minuteCount * MINUTE_MS;
      const context = { now, timeZone, history: EMPTY_HISTORY };
      const reminders = indexById(drafts.map((draft) => createReminder(createTestId(), draft, context)));
      const expectedAlerts = [
        ...findUnfinished({ now, reminders, rows: new Map() }, now + SPAN_MS + 7 * DAY_MS).values(),
      ]
        .flatMap(listExpectedAlerts)
        .filter(({ fireAt }) => fireAt > now && fireAt <= now + SPAN_MS);
      check({
        schedule: planNotificationSchedule(reminders, context, { dropsAlertsWhenUnused: false }),
        expectedAlerts,
        now,
      });
    },
  );
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 80 });
}

function getExpectedId({ occurrenceId, fireAt }: ExpectedAlert) {
  return `${occurrenceId}#${fireAt}`;
}

function listUnscheduled({ schedule, expectedAlerts }: PlannedCase) {
  const scheduledIds = new Set(schedule.alerts.map(createAlertId));
  return expectedAlerts.filter((alert) => !scheduledIds.has(getExpectedId(alert)));
}

function findFirstTime(alerts: Pick<Alert, 'fireAt'>[]) {
  return Math.min(...alerts.map(({ fireAt }) => fireAt));
}

test('at most 60 alerts and 2 dated prompts are scheduled, each once', () => {
  assertForAnyReminders(({ schedule: { alerts, refreshPromptAlerts } }) => {
    expect(alerts.length).toBeLessThanOrEqual(60);
    expect(refreshPromptAlerts.length).toBeLessThanOrEqual(2);
    expect(new Set([...alerts, ...refreshPromptAlerts].map(createAlertId)).size).toBe(
      alerts.length + refreshPromptAlerts.length,
    );
  });
});

test('every scheduled alert is one that the reminders call for', () => {
  assertForAnyReminders(({ schedule, expectedAlerts, now }) => {
    const expectedIds = new Set(expectedAlerts.map(getExpectedId));
    const scheduledIds = schedule.alerts.filter(({ fireAt }) => fireAt <= now + SPAN_MS).map(createAlertId);

    expect(scheduledIds.filter((id) => !expectedIds.has(id))).toEqual([]);
  });
});

test('an alert is left out only when all 60 requests are taken', () => {
  assertForAnyReminders((plannedCase) => {
    expect(listUnscheduled(plannedCase).length === 0 || plannedCase.schedule.alerts.length === 60).toBe(true);
  });
});

test('no scheduled alert fires after a first alert that is left out', () => {
  assertForAnyReminders((plannedCase) => {
    const firstUnscheduledAt = findFirstTime(listUnscheduled(plannedCase).filter(({ isRepeat }) => !isRepeat));

    expect(plannedCase.schedule.alerts.filter(({ fireAt }) => fireAt > firstUnscheduledAt)).toEqual([]);
  });
});

test('a refresh prompt fires no later than the first alert that is left out', () => {
  assertForAnyReminders((plannedCase) => {
    expect(findFirstTime(plannedCase.schedule.refreshPromptAlerts)).toBeLessThanOrEqual(
      findFirstTime(listUnscheduled(plannedCase)),
    );
  });
});
