import { Linking, Platform } from 'react-native';

import { createFakeLinks } from '../../dev/fakeLinks';
import { createNativeLinks } from '../../services/links/nativeLinks';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

function createFakeHarness() {
  const links = createFakeLinks();
  return { links, getOpened: () => links.getState().opened, failOpening: () => links.setOpeningFails(true) };
}

function createNativeHarness() {
  const opened: string[] = [];
  jest.mocked(Linking.openSettings).mockImplementation(async () => void opened.push('appSettings'));
  jest
    .mocked(Linking.openURL)
    .mockImplementation(async (url) => void opened.push(url === SUBSCRIPTIONS_URL ? 'subscriptionSettings' : url));
  return {
    links: createNativeLinks(),
    getOpened: () => opened,
    failOpening: () => void jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found')),
  };
}

describe.each([
  ['fake', createFakeHarness],
  ['native', createNativeHarness],
])('SystemLinks contract: %s', (_name, createHarness) => {
  it('opens the settings of the app', async () => {
    const { links, getOpened } = createHarness();
    await links.openAppSettings();
    expect(getOpened()).toEqual(['appSettings']);
  });

  it('opens the subscriptions of the platform store', async () => {
    const { links, getOpened } = createHarness();
    await links.openSubscriptionSettings();
    expect(getOpened()).toEqual(['subscriptionSettings']);
  });

  it('rejects when no app can open the link', async () => {
    const { links, failOpening } = createHarness();
    failOpening();
    await expect(links.openSubscriptionSettings()).rejects.toThrow();
  });
});
