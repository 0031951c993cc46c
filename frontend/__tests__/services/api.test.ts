import { createHttpApi, requireHttps } from '../../services/api/createHttpApi';

const USAGE = { periodStart: '2027-03-01', used: 3, limit: 30, resetAt: '2027-04-01T00:00:00Z' };
const OPTIONS = { language: 'fr', token: 'secret', signal: new AbortController().signal } as const;
const UNAVAILABLE = { ok: false, error: { code: 'service_unavailable' } };

function createApi(status: number, body: unknown, baseUrl: string | null = 'https://api.example/v1/') {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  const fetch = jest.fn(async (_request: Request) => new Response(text, { status }));
  return { api: createHttpApi({ baseUrl, fetch }), fetch };
}

test('sends the token and the language to the configured address', async () => {
  const { api, fetch } = createApi(200, USAGE);
  await api.getUsage(OPTIONS);
  const [{ url, headers }] = fetch.mock.calls[0]!;
  expect(url).toBe('https://api.example/v1/ai/usage');
  expect(Object.fromEntries(headers)).toEqual({ authorization: 'Bearer secret', 'accept-language': 'fr' });
});

test('sends no Authorization header without a token', async () => {
  const { api, fetch } = createApi(200, USAGE);
  await api.requestCode({ email: 'alice@example.com' }, { ...OPTIONS, token: undefined });
  expect(fetch.mock.calls[0]![0].headers.has('Authorization')).toBe(false);
});

test('converts dates and drops unknown fields', async () => {
  const { api } = createApi(200, { ...USAGE, plan: 'yearly' });
  expect(await api.getUsage(OPTIONS)).toEqual({ ok: true, value: { ...USAGE, resetAt: Date.UTC(2027, 3, 1) } });
});

test('reads the code and the reset date of a refusal', async () => {
  const { api } = createApi(429, { code: 'quota_exhausted', message: '', resetAt: '2027-04-01T00:00:00.250000Z' });
  const error = { code: 'quota_exhausted', resetAt: Date.UTC(2027, 3, 1) + 250 };
  expect(await api.getUsage(OPTIONS)).toEqual({ ok: false, error });
});

test.each([
  ['the page of a captive portal', 200, '<html>Log in</html>'],
  ['an empty body', 200, ''],
  ['a missing field', 200, { ...USAGE, limit: undefined }],
  ['a negative count', 200, { ...USAGE, used: -1 }],
  ['an impossible date', 200, { ...USAGE, resetAt: '2027-02-30T00:00:00Z' }],
  ['the error page of a proxy', 502, '<html>Bad gateway</html>'],
  ['an unknown error code', 403, { code: 'new_code', message: '' }],
  ['a 503', 503, { code: 'service_unavailable', message: '' }],
])('reports %s as unavailable, after one request', async (_, status, body) => {
  const { api, fetch } = createApi(status, body);
  expect(await api.getUsage(OPTIONS)).toEqual(UNAVAILABLE);
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('is unavailable without an address', async () => {
  const { api, fetch } = createApi(200, USAGE, null);
  expect(await api.getUsage(OPTIONS)).toEqual(UNAVAILABLE);
  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  [' https://api.example/v1 ', 'https://api.example/v1'],
  ['http://api.example', null],
  ['api.example', null],
  ['https://', null],
  [undefined, null],
])('requireHttps(%j) is %j', (address, expected) => {
  expect(requireHttps(address)).toBe(expected);
});
