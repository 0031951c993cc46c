import Papa from 'papaparse';

import type { HistoryRow } from '../../domain/records/historyRow';
import type { Language } from '../../domain/records/settings';
import { saveCategory } from '../../store/categoryActions';
import { exportHistoryCsv } from '../../store/historyExportActions';
import { updateSettings } from '../../store/settingsActions';
import { buildHistoryRow, createTestId, parseInstant } from '../support/builders';
import { launchTestStore, type TestStore } from '../support/launchTestStore';

async function exportText(app: TestStore, rows: HistoryRow[]): Promise<string> {
  await exportHistoryCsv(app.store, rows);
  return app.services.files.getState().sharedFiles[0]!.text;
}

async function launchInRegion(language: Language, regionCode: string): Promise<TestStore> {
  const app = await launchTestStore();
  updateSettings(app.store, { language });
  app.store.setState(({ deviceLocale }) => ({ deviceLocale: { ...deviceLocale, regionCode } }));
  return app;
}

const parseRows = (text: string) => Papa.parse<string[]>(text, { skipEmptyLines: true }).data;

test('a row has its category, translated state and recorded time', async () => {
  const app = await launchInRegion('fr', 'FR');
  const categoryId = saveCategory(app.store, { name: 'Santé', color: 'teal', icon: 'tag' })!;
  const row = buildHistoryRow({
    reminderId: app.addReminder({ categoryId }),
    date: '2027-03-09',
    time: '08:00',
    state: 'done',
    actedAt: parseInstant('2027-03-09 08:04'),
    title: 'Gélule "A"; matin',
    doseLabel: '1 gélule',
    checklist: [
      { text: 'Eau', done: true },
      { text: 'Repas', done: false },
    ],
  });

  expect(parseRows(await exportText(app, [row]))).toEqual([
    ['Date', 'Heure', 'Rappel', 'Catégorie', 'État', 'Enregistré le', 'Dose', 'Liste'],
    ['2027-03-09', '08:00', 'Gélule "A"; matin', 'Santé', 'Fait', '2027-03-09 08:04', '1 gélule', '☑ Eau\n☐ Repas'],
  ]);
});

test.each([
  ['en', 'US', ','],
  ['en', 'FR', ';'],
  ['fr', 'FR', ';'],
  ['es', 'ES', ';'],
  ['es', 'MX', ','],
] as const)(
  'in %s-%s the file starts with a byte order mark and is split by “%s”',
  async (language, region, delimiter) => {
    const text = await exportText(await launchInRegion(language, region), []);
    expect(text).toMatch(new RegExp(`^\uFEFF"\\w+"${delimiter}"`));
  },
);

test.each(['=1+1', '+33 6 12', '-2+3', '@SUM(A1)', ' =1', '\t1', '=1\n+2', '＝1'])(
  'the title %j is not a formula',
  async (title) => {
    const text = await exportText(await launchTestStore(), [buildHistoryRow({ reminderId: createTestId(), title })]);
    expect(parseRows(text)[1]?.[2]).toBe(`'${title}`);
  },
);

test('a long History keeps every row, in order', async () => {
  const titles = Array.from({ length: 450 }, (_, index) => `Row ${index}`);
  const text = await exportText(
    await launchTestStore(),
    titles.map((title) => buildHistoryRow({ reminderId: createTestId(), title })),
  );
  expect(
    parseRows(text)
      .slice(1)
      .map((cells) => cells[2]),
  ).toEqual(titles);
});
