import type { ComponentProps, ReactElement } from 'react';

import type { IconName } from '../constants/icons';
import { EmptyState } from './EmptyState';

interface Props extends Omit<ComponentProps<typeof EmptyState>, 'icon' | 'tone'> {
  icon?: IconName;
}

export function ErrorState({ icon = 'alert', ...stateProps }: Props): ReactElement {
  return <EmptyState {...stateProps} icon={icon} tone="error" />;
}
