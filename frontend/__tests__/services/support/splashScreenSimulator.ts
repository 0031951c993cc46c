import { installNativeModule } from './nativeModules';

export const splashScreenModule = installNativeModule('ExpoSplashScreen', {
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
});
