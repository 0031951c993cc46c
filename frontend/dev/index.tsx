/* eslint-disable @typescript-eslint/no-require-imports -- The native adapters throw when a browser evaluates them. */
import { Platform } from 'react-native';

// `require` is synchronous: Android's headless task must be defined before this module finishes evaluating.
if (Platform.OS === 'web') {
  (require('./browser/startInBrowser') as typeof import('./browser/startInBrowser')).startInBrowser();
} else {
  (require('./startOnPhone') as typeof import('./startOnPhone')).startOnPhone();
}
