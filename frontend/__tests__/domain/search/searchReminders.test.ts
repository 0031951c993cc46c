import type { ReminderDraft } from '../../../domain/records/reminder';
import { findSnippet, highlightMatches, type TextSegment } from '../../../domain/search/highlightMatches';
import { searchReminders, splitQuery } from '../../../domain/search/searchReminders';
import { buildChecklist } from '../../support/builders';
import { launchTestStore, type TestStore } from '../../support/launchTestStore';

function searchTitles({ store }: TestStore, query: string) {
  return searchReminders(store.getState().data.reminders, splitQuery(query)).map(({ title }) => title);
}

/** Puts the matches in square brackets. */
function formatSegments(segments: TextSegment[]) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

describe('matching', () => {
  test.each<[string, Partial<ReminderDraft>]>([
    ['ELECTRICITE', { title: 'Électricité' }],
    ['déntist', { title: 'Dentist' }],
    ['oeufs', { title: 'Acheter des Œufs' }],
    ["l'eau", { title: 'Couper l’eau' }],
    ['cumpleanos', { title: 'Cumpleaños' }],
    ['(2)', { title: 'Bill (2)' }],
    ['4512', { notes: 'Door code 4512' }],
    ['card', { checklist: buildChecklist('Keys', 'Insurance card') }],
    ['5 mg', { type: 'health', health: { doseLabel: '5 mg' } }],
    ['lunch', { type: 'health', health: { instructions: 'With lunch' } }],
    ['darty', { type: 'purchase', purchase: { store: 'Darty' } }],
    [' code,  dentist ', { title: 'Dentist', notes: 'Door code' }],
  ])('"%s" finds %j', async (query, fields) => {
    const app = await launchTestStore();
    app.addReminder(fields);

    expect(searchTitles(app, query)).toHaveLength(1);
  });

  test.each(['', '  ', '.*', 'dentist rent', 'dentistdoor'])('"%s" finds nothing', async (query) => {
    const app = await launchTestStore();
    app.addReminder({ title: 'Dentist', notes: 'Door code' });

    expect(searchTitles(app, query)).toEqual([]);
  });

  test('the start of a title word ranks above its middle, and the title above the notes', async () => {
    const app = await launchTestStore();
    app.addReminder({ title: 'Bank', notes: 'Ask about the rent' });
    app.addReminder({ title: 'Call the parents' });
    app.addReminder({ title: 'Pay rent' });

    expect(searchTitles(app, 'rent')).toEqual(['Pay rent', 'Call the parents', 'Bank']);
  });

  test('an edit replaces the cached text', async () => {
    const app = await launchTestStore();
    const reminderId = app.addReminder({ title: 'Dentist' });
    searchTitles(app, 'dentist');

    app.editReminder(reminderId, { title: 'Doctor' });

    expect(searchTitles(app, 'dentist')).toEqual([]);
  });
});

test.each([
  ['Électricité', 'elec', '[Élec]tricité'],
  ['Cafe\u0301 the\u0301', 'cafe', '[Cafe\u0301] the\u0301'],
  ['Sœur et œufs', 'oeufs', 'Sœur et [œufs]'],
  ['Cœur', 'eur', 'C[œur]'],
  ['🎂 Léa 🎂', 'lea', '🎂 [Léa] 🎂'],
  ['Banana', 'ana ban', '[Banana]'],
  ['Pay rent, pay tax', 'pay', '[Pay] rent, [pay] tax'],
])('in "%s", "%s" highlights %s', (text, query, expected) => {
  expect(formatSegments(highlightMatches(text, splitQuery(query)))).toBe(expected);
});

describe('snippet', () => {
  async function findNotesSnippet(notes: string, query: string) {
    const app = await launchTestStore();
    return findSnippet(app.getReminder(app.addReminder({ title: 'Dentist', notes })), splitQuery(query));
  }

  test('is absent when the title has every word', async () => {
    expect(await findNotesSnippet('Dentist on the second floor', 'dent')).toBeUndefined();
  });

  test('is one line of whole words around the match', async () => {
    const snippet = await findNotesSnippet(`${'œuf '.repeat(50)}code\n\nÉ12 ${'after '.repeat(50)}end`, 'dentist e12');

    expect(formatSegments(snippet!.segments)).toMatch(/^…(œuf )+code \[É12\]( after)+…$/);
  });
});
