import { installNativeModule } from './nativeModules';

export const playedFeedback: string[] = [];

export const hapticsModule = installNativeModule('ExpoHaptics', {
  notificationAsync: jest.fn(async (type: string) => void playedFeedback.push(type)),
  selectionAsync: async () => void playedFeedback.push('selection'),
});
