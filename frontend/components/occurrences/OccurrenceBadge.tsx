import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from '../../domain/occurrences/Occurrence';
import { useFormat } from '../../hooks/useFormat';
import { Badge } from '../Badge';
import { getStatusBadge } from './statusBadges';

interface Props {
  occurrence: Occurrence;
}

export function OccurrenceBadge({ occurrence }: Props): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormat();
  return <Badge {...getStatusBadge(occurrence, today, t)} />;
}
