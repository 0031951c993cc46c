import { netInfoModule } from './support/networkSimulator';

import { createFakeConnectivity } from '../../dev/fakeConnectivity';
import { createNativeConnectivity } from '../../services/connectivity/nativeConnectivity';

const fetchMock = jest.fn(async () => new Response(null, { status: 204 }));
Object.defineProperty(globalThis, 'fetch', { value: fetchMock });

function setNativeState(isConnected: boolean | null) {
  netInfoModule.getCurrentState.mockResolvedValue({ type: isConnected ? 'wifi' : 'none', isConnected, details: null });
}

const SUBJECTS = {
  fake() {
    const connectivity = createFakeConnectivity();
    return { connectivity, setOffline: connectivity.setOffline };
  },
  native: () => ({
    connectivity: createNativeConnectivity(),
    setOffline: (isOffline: boolean) => setNativeState(!isOffline),
  }),
};

describe.each(Object.entries(SUBJECTS))('%s Connectivity', (_, createSubject) => {
  it('reads the current state at each call', async () => {
    const { connectivity, setOffline } = createSubject();
    setOffline(true);
    expect(await connectivity.isOffline()).toBe(true);
    setOffline(false);
    expect(await connectivity.isOffline()).toBe(false);
  });
});

describe('NetInfo', () => {
  it('counts an unknown state as online', async () => {
    setNativeState(null);
    expect(await createNativeConnectivity().isOffline()).toBe(false);
  });

  it('sends no reachability probe', async () => {
    setNativeState(true);
    await createNativeConnectivity().isOffline();
    expect(fetchMock).not.toHaveBeenCalled();
  });
});
