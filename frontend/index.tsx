import { createNativeServices } from './services/createNativeServices';
import { startNativeApp } from './startNativeApp';

startNativeApp(createNativeServices());
