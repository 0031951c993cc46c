import { createContext } from 'react';

import type { Services } from '../services/Services';
import type { AppStore } from '../store/AppStore';

export const StoreContext = createContext<AppStore | null>(null);
export const ServicesContext = createContext<Services | null>(null);
