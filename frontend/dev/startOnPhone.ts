import Constants from 'expo-constants';

import { createHttpApi } from '../services/api/createHttpApi';
import { createNativeServices } from '../services/createNativeServices';
import { startNativeApp } from '../startNativeApp';
import { getDevelopmentServerUrl } from './api/developmentServerUrl';
import { createFakeBilling } from './fakeBilling';

/** Starts the app on the native adapters, with the development server and a store that sells Premium without payment. */
export function startOnPhone(): void {
  const services = createNativeServices();
  const api = createHttpApi({ baseUrl: getDevelopmentServerUrl(Constants.expoConfig?.hostUri ?? 'localhost') });
  startNativeApp({ ...services, api, billing: createFakeBilling({ device: services.device }) });
}
