import { fireEvent, screen } from '@testing-library/react-native';

import { DatePicker } from '../../../components/DatePicker';
import { procedureSchema } from '../../../domain/records/lists';
import { deleteReminders } from '../../../store/deletionActions';
import { saveList } from '../../../store/listActions';
import { addReminder } from '../../../store/reminderActions';
import { buildDraft } from '../../support/builders';
import { buildItems, buildProcedure, buildTripRecord } from '../../support/listBuilders';
import { listAlertTimes, pressControl } from '../../support/reminderScreens';
import { renderApp, type RenderedApp } from '../../support/renderApp';

let app: RenderedApp;

function getData() {
  return app.store.getState().data;
}

function selectDate(title: string, date: string) {
  const picker = screen.UNSAFE_getAllByType(DatePicker).find(({ props }) => props.title === title);
  return app.act(() => fireEvent(picker!, 'select', date));
}

describe('a new trip', () => {
  const earlierTrip = buildTripRecord({ items: buildItems(1, 'Passport', 'Hat') });

  beforeEach(async () => {
    app = await renderApp({ premium: true, seed: (store) => saveList(store, 'trips', earlierTrip) });
    await app.navigate('TripForm');
    await app.act(() => fireEvent.changeText(screen.getByLabelText('Destination'), 'Rome'));
    await selectDate('Departure', '2027-03-15');
  });

  test('a return before the departure is refused at its field', async () => {
    await selectDate('Return', '2027-03-14');

    await pressControl(app, 'Save');

    expect(screen.getByText('The return can’t be before the departure.')).toBeOnTheScreen();
    expect(getData().trips).toEqual([earlierTrip]);
  });

  test('saving opens its countdown', async () => {
    await pressControl(app, 'Save');

    expect(screen.getByText('In 5 days')).toBeOnTheScreen();
  });

  test('an earlier checklist is copied unchecked', async () => {
    await pressControl(app, /^Copy from/);
    await pressControl(app, /^Lisbon/, 'radio');

    await pressControl(app, 'Save');

    const items = [
      { text: 'Passport', done: false },
      { text: 'Hat', done: false },
    ];
    expect(getData().trips).toMatchObject([earlierTrip, { destination: 'Rome', items }]);
  });
});

test.each(['en', 'fr', 'es'] as const)('a template in %s starts a valid procedure', async (language) => {
  app = await renderApp({ premium: true, language });
  const title = app.t('procedures.templates.passport.title');
  await app.navigate('Procedures');
  await pressControl(app, new RegExp(`^${title}`));

  await pressControl(app, app.t('procedures.templates.start'));

  const procedure = procedureSchema.parse(getData().procedures[0]);
  expect(procedure.title).toBe(title);
  expect(procedure.items[0]?.text).toBe(app.t('procedures.templates.passport.steps.expiry'));
});

describe('a procedure', () => {
  const procedure = buildProcedure({ items: buildItems(1, 'Form', 'Photos', 'Appointment') });

  async function linkReminder() {
    const link = { type: 'procedureStep', procedureId: procedure.id, itemId: procedure.items[1]!.id } as const;
    await app.act(() => addReminder(app.store, buildDraft({ startDate: '2027-03-11' }), link));
  }

  beforeEach(async () => {
    app = await renderApp({ premium: true, seed: (store) => saveList(store, 'procedures', procedure) });
    await app.navigate('Procedure', { procedureId: procedure.id });
  });

  test('Done checks the next step and brings the following one in front', async () => {
    await pressControl(app, 'Done');

    expect(screen.getByText('Up next · step 3')).toBeOnTheScreen();
  });

  test('a reminder saved from a step shows its date on that step', async () => {
    await pressControl(app, 'Add a reminder: Appointment');

    await pressControl(app, 'Save');

    expect(Object.values(getData().reminders)).toMatchObject([{ title: 'Appointment' }]);
    expect(screen.getByRole('checkbox', { name: /^3\. Appointment, Today/ })).toBeOnTheScreen();
  });

  test('a step whose reminder is deleted offers a new one', async () => {
    await linkReminder();

    await app.act(() => deleteReminders(app.store, Object.keys(getData().reminders)));

    expect(screen.getByRole('button', { name: 'Add a reminder: Photos' })).toBeOnTheScreen();
  });

  test('checking a step offers to complete its reminder, which cancels the alert', async () => {
    await linkReminder();
    await pressControl(app, /^2\. Photos/, 'checkbox');
    expect(listAlertTimes(app)).toHaveLength(1);

    await pressControl(app, 'Mark done');

    expect(listAlertTimes(app)).toEqual([]);
  });
});
