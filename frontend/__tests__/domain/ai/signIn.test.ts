import { emailFormSchema, extractCode } from '../../../domain/ai/signIn';

test.each([
  ['481', '481'],
  ['048152', '048152'],
  [' 048 152\n', '048152'],
  ['048-152', '048152'],
  ['Valid for 10 minutes: 048152.', '048152'],
  ['0481529', '048152'],
  ['code', ''],
])('extractCode(%j) is %j', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

test.each([
  [' Alice@Example.com ', 'alice@example.com'],
  ["o'brien+bills@mail.example.co.uk", "o'brien+bills@mail.example.co.uk"],
  ['josé@españa.example', 'josé@españa.example'],
  ['alice@example', undefined],
  ['alice@example..com', undefined],
  ['alice smith@example.com', undefined],
  [`${'a'.repeat(250)}@example.com`, undefined],
])('the address %j reads as %j', (email, expected) => {
  expect(emailFormSchema.safeParse({ email }).data?.email).toBe(expected);
});
