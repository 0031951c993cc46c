import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { use, useLayoutEffect, useMemo, useRef, type ReactElement, type Ref } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { GUTTER, SPACING } from '../constants/tokens';
import { ItemCountContext, ListCell } from './ListCell';
import { ItemKeysContext } from './MovingCell';
import { BodyBottomPaddingContext } from './ScreenLayout';

const KEEP_SCROLL_OFFSET = { disabled: true };

interface Props<Item> extends Omit<FlashListProps<Item>, 'contentContainerStyle'> {
  /** Slides rows to their new position when `data` changes. `keyExtractor` must keep its identity between renders. */
  animatesMoves?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** A `FlashList` with the page's padding, as the body of a screen or sheet that has `scrollable={false}`. */
export function ScreenList<Item>({ animatesMoves, ...listProps }: Props<Item>): ReactElement {
  const paddingBottom = use(BodyBottomPaddingContext);
  const isAnimated = !useReducedMotion() && animatesMoves;
  const { data, keyExtractor } = listProps;
  const itemKeys = useMemo(
    () => (isAnimated && data && keyExtractor ? data.map(keyExtractor) : []),
    [isAnimated, data, keyExtractor],
  );
  const itemCountRef = useRef(Infinity);
  useLayoutEffect(() => {
    itemCountRef.current = data?.length ?? 0;
  }, [data]);

  return (
    <ItemKeysContext value={itemKeys}>
      <ItemCountContext value={itemCountRef}>
        <FlashList
          CellRendererComponent={ListCell}
          // FlashList does not call `renderItem` again for an item whose index alone has changed.
          extraData={data}
          keyboardShouldPersistTaps="handled"
          // FlashList otherwise anchors to the first visible row, which leaves a row inserted above it out of view.
          maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
          {...listProps}
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom }}
        />
      </ItemCountContext>
    </ItemKeysContext>
  );
}
