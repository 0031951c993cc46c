import type { ListCollection } from '../../domain/lists/listRecords';
import { openFirstList } from '../support/listSteps';
import type { AppDriver } from '../support/openApp';
import { pressButton, pressRow } from '../support/pressSteps';
import type { Scene } from '../support/Scene';

const EMPTY = { premium: true } as const;
const SUBSCRIBER = { premium: true, sampleData: true } as const;
const LAPSED = { premium: 'expired', sampleData: true } as const;

/** Adds a finished, an empty and a long-named record to each collection, a suggestion and two steps' reminders. */
function addVariedRecords(app: AppDriver): Promise<void> {
  return app.evaluate(({ store, actions, services }) => {
    const { shoppingLists, trips, procedures, reminders } = store.getState().data;
    const [list, trip, procedure] = [shoppingLists[0]!, trips[0]!, procedures[0]!];
    const { createUuid } = services.device;
    const name = 'Grandma’s ninetieth birthday by the lake, with all the cousins from Montréal';
    const items = list.items.map((item) => ({ ...item, done: true }));
    actions.saveList(store, 'shoppingLists', { id: createUuid(), name, items });
    actions.saveList(store, 'shoppingLists', { id: createUuid(), name: 'IKEA', items: [] });
    for (const [destination, startDate, endDate] of [
      ['Bordeaux', '2027-03-09', '2027-03-12'],
      [name, '2027-07-30', '2027-08-14'],
      ['Chamonix', '2026-12-20', '2026-12-27'],
    ] as const) {
      actions.saveList(store, 'trips', { ...trip, id: createUuid(), destination, startDate, endDate });
    }
    actions.addTripItem(store, trip.id, { text: 'Light rain jacket', fromAi: true });
    actions.saveList(store, 'procedures', { id: createUuid(), title: name, items });
    const oneOffIds = Object.keys(reminders).filter((id) => reminders[id]?.recurrence === 'none');
    actions.updateListItems(store, 'procedures', procedure.id, (steps) =>
      steps.map((step, index) => ({ ...step, reminderId: index % 2 === 1 ? oneOffIds[(index - 1) / 2] : undefined })),
    );
  });
}

function createOverviewScenes(name: string, route: 'ShoppingLists' | 'Trips' | 'Procedures'): Scene[] {
  const openOverview = (app: AppDriver): Promise<void> => app.navigate(route);
  return [
    { name, options: SUBSCRIBER, steps: (app) => addVariedRecords(app).then(() => openOverview(app)) },
    { name: `${name}-empty`, options: EMPTY, steps: openOverview },
    { name: `${name}-read-only`, options: LAPSED, steps: openOverview },
  ];
}

function createListScene(name: string, collection: ListCollection, steps?: Scene['steps']): Scene {
  return {
    name,
    options: SUBSCRIBER,
    steps: async (app) => {
      await addVariedRecords(app);
      await openFirstList(app, collection);
      await steps?.(app);
    },
  };
}

function createTripScene(name: string, destination: string): Scene {
  return {
    name,
    options: SUBSCRIBER,
    steps: async (app) => {
      await addVariedRecords(app);
      await app.navigate('Trips');
      await pressRow(app, destination);
    },
  };
}

function setFirstListItems(app: AppDriver, collection: ListCollection, state: 'empty' | 'complete'): Promise<boolean> {
  return app.evaluate(
    ({ store, actions }, arg) =>
      actions.updateListItems(store, arg.collection, store.getState().data[arg.collection][0]!.id, (items) =>
        arg.state === 'empty' ? [] : items.map((item) => ({ ...item, done: true })),
      ),
    { collection, state },
  );
}

function createListScenes(name: string, collection: ListCollection): Scene[] {
  return [
    createListScene(name, collection),
    createListScene(`${name}-empty`, collection, (app) => setFirstListItems(app, collection, 'empty')),
    createListScene(`${name}-complete`, collection, (app) => setFirstListItems(app, collection, 'complete')),
    { name: `${name}-read-only`, options: LAPSED, steps: (app) => openFirstList(app, collection) },
  ];
}

async function openReminderChecklist(app: AppDriver): Promise<void> {
  await app.navigate('Editor');
  await pressRow(app, app.t('checklist.title'));
}

export const scenes: Scene[] = [
  ...createOverviewScenes('shopping', 'ShoppingLists'),
  ...createListScenes('list', 'shoppingLists'),
  {
    name: 'list-name-error',
    options: EMPTY,
    steps: async (app) => {
      await app.navigate('ShoppingLists');
      await pressButton(app, app.t('shopping.add'));
      await pressButton(app, app.t('checklist.create'));
    },
  },
  createListScene('list-item-sheet', 'shoppingLists', async (app) => {
    await pressButton(app, app.t('common.actions.edit'));
    await pressButton(app, await app.evaluate(({ store }) => store.getState().data.shoppingLists[0]!.items[0]!.text));
  }),
  createListScene('list-paste-rejected', 'shoppingLists', (app) =>
    app.page.getByRole('textbox').fill(`- Flour\n- Sugar\n- ${'A very long line. '.repeat(12)}`),
  ),
  { name: 'list-missing', options: EMPTY, steps: (app) => app.navigate('ShoppingList', { listId: 'deleted' }) },

  ...createOverviewScenes('trips', 'Trips'),
  ...createListScenes('trip', 'trips'),
  createListScene('trip-menu', 'trips', (app) => pressButton(app, app.t('common.actions.more'))),
  createTripScene('trip-ongoing', 'Bordeaux'),
  createTripScene('trip-past', 'Chamonix'),
  createListScene('trip-form', 'trips', async (app) => {
    await pressButton(app, app.t('common.actions.more'));
    await pressButton(app, app.t('trips.edit'));
  }),
  createListScene('trip-form-errors', 'trips', async (app) => {
    await app.navigate('TripForm');
    await pressButton(app, app.t('common.actions.save'));
  }),
  createListScene('trip-form-source', 'trips', async (app) => {
    await app.navigate('TripForm');
    await pressRow(app, app.t('trips.form.source'));
  }),

  ...createOverviewScenes('procedures', 'Procedures'),
  ...createListScenes('procedure', 'procedures'),
  createListScene('procedure-editing', 'procedures', (app) => pressButton(app, app.t('common.actions.edit'))),
  {
    name: 'procedure-template',
    options: EMPTY,
    steps: async (app) => {
      await app.navigate('Procedures');
      await pressRow(app, app.t('procedures.templates.moving.title'));
    },
  },
  { name: 'reminder-checklist-empty', steps: openReminderChecklist },
  {
    name: 'reminder-checklist',
    steps: async (app) => {
      await openReminderChecklist(app);
      await app.page
        .getByRole('textbox', { name: app.t('checklist.addItem') })
        .fill('Wash hands\nTwo drops\nClose the cap');
    },
  },
];
