import type { ReactElement } from 'react';

import { CheckMark } from './CheckMark';
import { RowLabel } from './RowLabel';
import { RowPressable } from './RowPressable';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

/** A whole row that toggles a declaration: the box and its label. */
export function Checkbox({ label, checked, onChange, disabled }: Props): ReactElement {
  return (
    <RowPressable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!checked)}
    >
      <CheckMark checked={checked} shape="square" color="primary" />
      <RowLabel label={label} />
    </RowPressable>
  );
}
