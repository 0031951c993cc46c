import { formatChecklist, parseItems } from '../../../domain/checklist/checklistText';
import { buildChecklist } from '../../support/builders';

function parseTexts(text: string) {
  return parseItems(text, 100).accepted.map((item) => item.text);
}

test.each([
  ['plain lines', 'Milk\nEggs'],
  ['Windows line breaks and blank lines', '\r\nMilk\r\n\r\n  \r\nEggs\r\n'],
  ['Unicode line separators', 'Milk\u2028Eggs'],
  ['dashes', '- Milk\n–Eggs'],
  ['Markdown bullets', '* Milk\n  + Eggs'],
  ['word processor bullets', '•\tMilk\n◦\tEggs'],
  ['chat bullets with word joiners', '•\u2060  \u2060Milk\n•\u2060  \u2060Eggs'],
  ['numbers', '9. Milk\n10) Eggs'],
  ['Spanish numbers', '1.- Milk\n2.- Eggs'],
  ['Markdown tasks', '- [ ] Milk\n- [x] Eggs'],
  ['check boxes', '☐ Milk\n✔️ Eggs'],
  ['a byte order mark', '\ufeffMilk\nEggs'],
  ['rules and empty bullets', 'Milk\n---\n•\nEggs'],
])('a list with %s gives clean items', (_name, text) => {
  expect(parseTexts(text)).toEqual(['Milk', 'Eggs']);
});

test.each(['2 kg of apples', '1.5 l of milk', '-18 °C freezer bags', '+33 6 12 34 56 78', '7-Up', '👨‍👩‍👧 tickets'])(
  '"%s" keeps its first characters',
  (line) => {
    expect(parseTexts(`${line}\nEggs`)).toEqual([line, 'Eggs']);
  },
);

test('a single line keeps its leading number', () => {
  expect(parseTexts('1. FC Köln scarf')).toEqual(['1. FC Köln scarf']);
});

test('a line of 200 characters is accepted, not counting its bullet', () => {
  expect(parseTexts(`- ${'a'.repeat(200)}`)).toEqual(['a'.repeat(200)]);
});

test('a longer line is returned whole, and the lines around it are accepted', () => {
  const longLine = 'a'.repeat(201);

  expect(parseItems(`Milk\n${longLine}\nEggs`, 100)).toMatchObject({
    accepted: [{ text: 'Milk' }, { text: 'Eggs' }],
    rejectedLines: [longLine],
    rejectionReason: 'tooLong',
  });
});

test('the lines beyond maxItemCount are returned', () => {
  expect(parseItems('Milk\nEggs\nBread', 1)).toMatchObject({
    accepted: [{ text: 'Milk' }],
    rejectedLines: ['Eggs', 'Bread'],
    rejectionReason: 'limitReached',
  });
});

test('a shared checklist is read back with its check marks', () => {
  const items = buildChecklist('Milk', '2. floor key').map((item, index) => ({ ...item, done: index === 0 }));

  const [, ...parsedItems] = parseItems(formatChecklist('Groceries', items), 100).accepted;

  expect(parsedItems).toEqual([
    { text: 'Milk', done: true },
    { text: '2. floor key', done: false },
  ]);
});
