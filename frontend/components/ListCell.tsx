import { createContext, use, type ComponentProps, type ReactElement, type RefObject } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { ItemKeysContext, MovingCell } from './MovingCell';

/** The list's current item count. It is a ref because the handler of an unmounted cell also reads it. */
export const ItemCountContext = createContext<RefObject<number>>({ current: Infinity });

/**
 * A `CellRendererComponent` that drops a layout event which arrives after `data` has shrunk past `index`. FlashList
 * throws on such an event: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ index, onLayout, ...viewProps }: ComponentProps<typeof MovingCell>): ReactElement {
  const itemCountRef = use(ItemCountContext);
  const isAnimated = use(ItemKeysContext).length > 0;

  function handleLayout(event: LayoutChangeEvent): void {
    if (index < itemCountRef.current) onLayout?.(event);
  }

  return isAnimated ? (
    <MovingCell {...viewProps} index={index} onLayout={handleLayout} />
  ) : (
    <View {...viewProps} onLayout={handleLayout} />
  );
}
