// Replaces Expo's native modules below the libraries, so that their JavaScript runs. A library resolves its native
// module when it loads: import the simulators of this directory before the code under test.

// The preset includes the `ExpoGo` module, which a build of the app lacks.
const overrides = new Map<string, object | null>([['ExpoGo', null]]);
const expoModulesCore = jest.requireMock('expo-modules-core');

for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requirePresetModule = expoModulesCore[functionName];
  expoModulesCore[functionName] = (name: string) =>
    overrides.has(name) ? overrides.get(name) : requirePresetModule(name);
}

type Listener = (payload: unknown) => unknown;

export function installNativeModule<Members extends object>(name: string, members: Members) {
  const subscriptions = new Set<{ eventName: string; listener: Listener }>();
  const nativeModule = Object.assign(members, {
    __expo_module_name__: name,
    addListener(eventName: string, listener: Listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    /** Resolves when every listener has finished. */
    emit: (eventName: string, payload: unknown) =>
      Promise.all(
        [...subscriptions]
          .filter((subscription) => subscription.eventName === eventName)
          .map(({ listener }) => listener(payload)),
      ),
  });
  overrides.set(name, nativeModule);
  return nativeModule;
}
