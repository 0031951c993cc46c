import type { Language } from '../domain/records/settings';
import type { Api } from '../services/api/Api';
import { createHttpApi } from '../services/api/createHttpApi';
import type { Device } from '../services/device/Device';
import { createInMemoryServer, type FakeErrorCode, type FakeReply, type RecordedRequest } from './api/inMemoryServer';
import { createObservableState, type BackingStorage, type Observable } from './observableState';

/** Never resolved: the requests are handled in memory, or sent to `serverUrl` instead. */
const PLACEHOLDER_ORIGIN = 'https://api.invalid';

export type ApiFault = FakeErrorCode | 'networkError' | 'malformedReply';

export interface FakeApiState {
  /** The real server that receives the requests. With null, the in-memory one does. */
  serverUrl: string | null;
  delayMs: number;
  /** The outcome of every request. */
  fault: ApiFault | null;
  requests: RecordedRequest[];
  abortedCount: number;
}

/** The app's HTTP client over a simulated network. */
export interface FakeApi extends Api, Observable<FakeApiState> {
  setServerUrl(serverUrl: string | null): void;
  setDelay(delayMs: number): void;
  setFault(fault: ApiFault | null): void;
  /** Answers the next request with `reply`. */
  queueReply(reply: FakeReply): void;
  /** Sets the number of AI calls that the in-memory server has counted this month. */
  setUsedCount(usedCount: number): void;
  listRoutes(): string[];
  clearRequests(): void;
}

interface FakeApiOptions {
  device: Device;
  backing?: BackingStorage;
  serverUrl?: string;
}

function toResponse({ status, body }: FakeReply): Response {
  return new Response(body === undefined ? null : JSON.stringify(body), { status });
}

export function createFakeApi({ device, backing, serverUrl }: FakeApiOptions): FakeApi {
  const server = createInMemoryServer(device, backing);
  const queuedReplies: FakeReply[] = [];
  const { getState, subscribe, update } = createObservableState<FakeApiState>(
    { serverUrl: serverUrl ?? null, delayMs: 0, fault: null, requests: [], abortedCount: 0 },
    { backing, key: 'aviso.dev.api' },
  );

  function waitForDelay(signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      function abortRequest(): void {
        clearTimeout(timer);
        update({ abortedCount: getState().abortedCount + 1 });
        reject(new Error('The request was aborted'));
      }
      const timer = setTimeout(() => {
        signal.removeEventListener('abort', abortRequest);
        resolve();
      }, getState().delayMs);
      signal.addEventListener('abort', abortRequest);
    });
  }

  async function handleFetch(request: Request): Promise<Response> {
    const { method, headers, signal } = request;
    const path = request.url.slice(PLACEHOLDER_ORIGIN.length);
    const bodyText = (await request.text()) || undefined;
    const recordedRequest: RecordedRequest = {
      route: `${method} ${path}`,
      language: headers.get('Accept-Language') as Language,
      token: headers.get('Authorization')?.replace('Bearer ', '') ?? null,
      body: bodyText && JSON.parse(bodyText),
    };
    update({ requests: [...getState().requests, recordedRequest] });
    if (getState().delayMs > 0) await waitForDelay(signal);

    const { fault, serverUrl: realUrl } = getState();
    if (fault === 'networkError') throw new TypeError('Network request failed');
    if (fault === 'malformedReply') return toResponse({ status: 200, body: { proposal: 'malformed' } });
    if (fault) return toResponse(server.buildErrorReply(fault));
    if (realUrl) return fetch(realUrl + path, { method, headers, signal, body: bodyText });
    return toResponse(queuedReplies.shift() ?? server.handleRequest(recordedRequest));
  }

  return {
    ...createHttpApi({ baseUrl: PLACEHOLDER_ORIGIN, fetch: handleFetch }),
    setServerUrl: (url) => update({ serverUrl: url }),
    setDelay: (delayMs) => update({ delayMs }),
    setFault: (fault) => update({ fault }),
    queueReply: (reply) => void queuedReplies.push(reply),
    setUsedCount: server.setUsedCount,
    listRoutes: () => getState().requests.map(({ route }) => route),
    clearRequests: () => update({ requests: [] }),
    getState,
    subscribe,
  };
}
