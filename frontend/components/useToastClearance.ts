import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { useToastState } from './toast';

/** Keeps toasts `bottomClearance` dp above the bottom of the window while the calling screen is focused. */
export function useToastClearance(bottomClearance: number): void {
  // Absent for a screen that is shown outside a navigator, which is then always focused.
  const navigation = use(NavigationContext);
  useEffect(() => {
    const applyClearance = (): void => useToastState.setState({ bottomClearance });
    if (!navigation || navigation.isFocused()) applyClearance();
    return navigation?.addListener('focus', applyClearance);
  }, [navigation, bottomClearance]);
}
