import type { ReactElement } from 'react';

import type { IconName } from '../constants/icons';
import { BottomSheet } from './BottomSheet';
import { RowGroup } from './RowGroup';
import type { SheetProps } from './SheetPanel';
import { ValueRow } from './ValueRow';

export interface SheetAction {
  label: string;
  icon: IconName;
  hint?: string;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface Props extends Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'subtitle' | 'testID'> {
  /** Choosing one calls `onClose`, then its `onPress`. */
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: Props): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <RowGroup>
        {actions.map(({ onPress, ...rowProps }) => (
          <ValueRow
            key={rowProps.label}
            {...rowProps}
            trailingIcon={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
