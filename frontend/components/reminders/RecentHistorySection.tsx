import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Occurrence } from '../../domain/occurrences/Occurrence';
import { useFormat } from '../../hooks/useFormat';
import { describeDateTime } from '../../i18n/describeOccurrence';
import { Badge } from '../Badge';
import { getStatusBadge } from '../occurrences/statusBadges';
import { RowGroup } from '../RowGroup';
import { joinLabels, RowLabel } from '../RowLabel';
import { RowPressable } from '../RowPressable';
import { Section } from '../Section';
import { ValueRow } from '../ValueRow';

interface Props {
  occurrences: Occurrence[];
  onCorrect: (occurrenceId: string) => void;
  onSeeAll: () => void;
}

export function RecentHistorySection({ occurrences, onCorrect, onSeeAll }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (occurrences.length === 0) return null;

  function renderRow(occurrence: Occurrence): ReactElement {
    const label = describeDateTime(occurrence.localDate, occurrence.localTime, format);
    const badge = getStatusBadge(occurrence, format.today, t);
    return (
      <RowPressable
        key={occurrence.id}
        aria-label={joinLabels(label, badge.label)}
        onPress={() => onCorrect(occurrence.id)}
        style={styles.row}
      >
        <RowLabel label={label} />
        <Badge {...badge} />
      </RowPressable>
    );
  }

  return (
    <Section title={t('detail.history.title')}>
      <RowGroup>
        {occurrences.map(renderRow)}
        <ValueRow icon="history" label={t('detail.history.seeAll')} onPress={onSeeAll} />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center', rowGap: 2 },
});
