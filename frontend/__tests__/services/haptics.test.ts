import { hapticsModule, playedFeedback } from './support/hapticsSimulator';

import { createFakeHaptics } from '../../dev/fakeHaptics';
import { createNativeHaptics } from '../../services/haptics/nativeHaptics';

function createFakeHarness() {
  const haptics = createFakeHaptics();
  return { haptics, getPlayed: () => haptics.getState().played };
}

function createNativeHarness() {
  return { haptics: createNativeHaptics(), getPlayed: () => playedFeedback };
}

describe.each([
  ['fake', createFakeHarness],
  ['native', createNativeHarness],
])('Haptics contract: %s', (_name, createHarness) => {
  it('plays each kind of feedback', () => {
    const { haptics, getPlayed } = createHarness();
    haptics.playSuccess();
    haptics.playSelection();
    expect(getPlayed()).toEqual(['success', 'selection']);
  });
});

it('logs a native failure instead of throwing', async () => {
  const error = new Error('No vibrator');
  hapticsModule.notificationAsync.mockRejectedValueOnce(error);
  const loggedError = new Promise((resolve) => {
    jest.spyOn(console, 'warn').mockImplementationOnce((_message, cause) => resolve(cause));
  });
  createNativeHaptics().playSuccess();
  expect(await loggedError).toBe(error);
});
