import { createNativeServices } from '../services/createNativeServices';
import { startNativeApp } from '../startNativeApp';
import { createFakeBilling } from './fakeBilling';

/** Starts the app on the native adapters, with a store that sells Premium without payment. */
export function startOnPhone(): void {
  const services = createNativeServices();
  startNativeApp({ ...services, billing: createFakeBilling({ device: services.device }) });
}
