import { createContext } from 'react';

import type { AppStore } from '../store/AppStore';

export const StoreContext = createContext<AppStore | null>(null);
