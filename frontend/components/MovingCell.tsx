import { createContext, use, useEffect, useState, type ReactElement, type Ref } from 'react';
import type { View, ViewProps, ViewStyle } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { DURATIONS } from '../constants/tokens';

/** The keys of the list's items, by index. A new array marks a change of the data. */
export const ItemKeysContext = createContext<readonly string[]>([]);

interface Props extends Omit<ViewProps, 'style'> {
  index: number;
  style: ViewStyle & { top: number };
  ref?: Ref<View>;
}

interface Position {
  itemKeys: readonly string[];
  itemKey: string | undefined;
  top: number;
  /** The item's `top` before the last change of the data. Undefined when the cell showed another item then. */
  previousTop?: number;
}

function getPreviousTop(last: Position, next: Position): number | undefined {
  if (last.itemKey !== next.itemKey) return undefined;
  // FlashList can position a cell again once it has measured the changed rows.
  return last.itemKeys === next.itemKeys ? last.previousTop : last.top;
}

function createSlideAnimation(distance: number): CSSAnimationProperties {
  return {
    animationName: { from: { transform: [{ translateY: distance }] }, to: { transform: [{ translateY: 0 }] } },
    animationDuration: DURATIONS.normal,
    animationTimingFunction: 'ease-out',
  };
}

/**
 * A `CellRendererComponent` that slides its item from its previous position after a change of the data. A layout
 * transition would also animate the cells that scrolling recycles. Only a transform is animated, which leaves
 * FlashList's measurements and the final position untouched.
 */
export function MovingCell({ index, style, ...viewProps }: Props): ReactElement {
  const itemKeys = use(ItemKeysContext);
  const nextPosition: Position = { itemKeys, itemKey: itemKeys[index], top: style.top };
  const [position, setPosition] = useState(nextPosition);
  if (position.itemKeys !== itemKeys || position.itemKey !== nextPosition.itemKey || position.top !== style.top) {
    setPosition({ ...nextPosition, previousTop: getPreviousTop(position, nextPosition) });
  }

  const distance = (position.previousTop ?? position.top) - position.top;
  useEffect(() => {
    if (distance === 0) return undefined;
    // Keyframes that stay attached would not run again for a later move of the same distance.
    const timer = setTimeout(() => setPosition((last) => ({ ...last, previousTop: undefined })), DURATIONS.slow);
    return () => clearTimeout(timer);
  }, [distance]);

  return <Animated.View {...viewProps} style={[style, distance !== 0 && createSlideAnimation(distance)]} />;
}
