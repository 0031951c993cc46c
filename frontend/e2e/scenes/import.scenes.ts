import type { QueuedFile } from '../../dev/fakeFiles';
import { MAX_IMPORT_ENTRY_COUNT } from '../../domain/import/importLimits';
import { pickImportFile, readFixture } from '../support/importSteps';
import type { AppDriver } from '../support/openApp';
import { pressButton, pressRow } from '../support/pressSteps';
import type { Scene } from '../support/Scene';

async function previewFixture(app: AppDriver, name: string) {
  await pickImportFile(app, readFixture(name));
  await app.page.getByTestId('import-preview').waitFor();
}

async function importOutlookFixture(app: AppDriver) {
  await previewFixture(app, 'outlook.ics');
  await pressButton(app, app.t('import.preview.confirm', { count: 2 }));
  await app.page.getByText(app.t('import.done.title', { count: 2 })).waitFor();
}

function createCalendarFile(eventCount: number): QueuedFile {
  const events = Array.from(
    { length: eventCount },
    (_, index) => `BEGIN:VEVENT\nUID:${index}\nDTSTART:20270401T090000Z\nSUMMARY:Meeting\nEND:VEVENT\n`,
  );
  return { name: 'calendar.ics', text: `BEGIN:VCALENDAR\nVERSION:2.0\n${events.join('')}END:VCALENDAR\n` };
}

export const scenes: Scene[] = [
  { name: 'start', steps: (app) => app.navigate('Import') },
  {
    name: 'source-steps',
    steps: async (app) => {
      await app.navigate('Import');
      await pressRow(app, app.t('import.sources.google.name'));
    },
  },
  {
    name: 'reading',
    steps: async (app) => {
      await app.evaluate(({ services }) => {
        const file = { name: 'calendar.ics', sizeBytes: 1, readText: () => new Promise<string>(() => undefined) };
        services.files.pickFile = async () => ({ ...file, dispose: () => undefined });
      });
      await app.navigate('Import');
      await pressButton(app, app.t('import.start.action'));
    },
  },
  { name: 'preview-calendar', steps: (app) => previewFixture(app, 'google.ics') },
  { name: 'preview-todoist', steps: (app) => previewFixture(app, 'todoist.csv') },
  {
    name: 'preview-undated',
    steps: async (app) => {
      await previewFixture(app, 'todoist.csv');
      await app.page.getByRole('checkbox').first().hover();
      await app.page.mouse.wheel(0, 5_000);
    },
  },
  {
    name: 'saving',
    steps: async (app) => {
      await previewFixture(app, 'outlook.ics');
      // Drops the short timer that starts the write. axe-core needs such timers afterwards.
      const originalSetTimeout = await app.page.evaluateHandle(() => {
        const { setTimeout } = window;
        Object.assign(window, {
          setTimeout: (callback: () => void, delayMs = 0) => (delayMs < 50 ? 0 : setTimeout(callback, delayMs)),
        });
        return setTimeout;
      });
      await pressButton(app, app.t('import.preview.confirm', { count: 2 }));
      await app.waitUntilSettled();
      await originalSetTimeout.evaluate((setTimeout) => void Object.assign(window, { setTimeout }));
    },
  },
  { name: 'done', steps: importOutlookFixture },
  {
    name: 'nothing-new',
    steps: async (app) => {
      await importOutlookFixture(app);
      await app.evaluate(({ services }, pick) => services.files.queuePick(pick), readFixture('outlook.ics'));
      await pressButton(app, app.t('import.done.another'));
      await app.page.getByTestId('import-preview').waitFor();
    },
  },
  { name: 'unknown-format', steps: (app) => pickImportFile(app, { name: 'notes.txt', text: 'Milk' }) },
  { name: 'archive', steps: (app) => pickImportFile(app, { name: 'calendars.zip', text: '' }) },
  { name: 'too-large', steps: (app) => pickImportFile(app, { name: 'all.ics', text: '', sizeBytes: 2 ** 30 }) },
  {
    name: 'too-many-entries',
    steps: async (app) => {
      await pickImportFile(app, createCalendarFile(MAX_IMPORT_ENTRY_COUNT + 1));
      await app.page.getByText(app.t('import.refusals.tooManyEntries.title')).waitFor();
    },
  },
  { name: 'empty', steps: (app) => pickImportFile(app, createCalendarFile(0)) },
  { name: 'unreadable', steps: (app) => pickImportFile(app, { name: 'calendar.ics', text: '', unreadable: true }) },
];
