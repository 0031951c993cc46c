import type { ReactElement } from 'react';

import { useReminderIcon } from '../../hooks/useReminderIcon';
import { IconTile } from '../IconTile';

interface Props {
  reminderId: string;
  size?: number;
}

export function ReminderIconTile({ reminderId, size }: Props): ReactElement {
  const { icon, color } = useReminderIcon(reminderId);
  return <IconTile icon={icon} color={color} size={size} />;
}
