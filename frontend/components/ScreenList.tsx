import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { use, type ReactElement, type Ref } from 'react';

import { GUTTER, SPACING } from '../constants/tokens';
import { BodyBottomPaddingContext } from './ScreenLayout';

const KEEP_SCROLL_OFFSET = { disabled: true };

interface Props<Item> extends Omit<FlashListProps<Item>, 'contentContainerStyle'> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A `FlashList` with the page's padding, as the body of a screen or sheet that has `scrollable={false}`. */
export function ScreenList<Item>(listProps: Props<Item>): ReactElement {
  const paddingBottom = use(BodyBottomPaddingContext);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // FlashList otherwise anchors to the first visible row, which leaves a row inserted above it out of view.
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      {...listProps}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom }}
    />
  );
}
