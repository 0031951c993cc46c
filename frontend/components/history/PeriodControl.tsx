import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryPeriod } from '../../domain/history/historyPeriod';
import type { DateRange } from '../../domain/time/dates';
import { useFormat } from '../../hooks/useFormat';
import { RowGroup } from '../RowGroup';
import { SegmentedControl } from '../SegmentedControl';
import { ValueRow } from '../ValueRow';
import { describeRange } from './describeHistory';

const PRESET_DAY_COUNTS = [7, 30];

interface Props {
  period: HistoryPeriod;
  /** The dates of `period`. */
  range: DateRange;
  onChange: (period: HistoryPeriod) => void;
  onCustomize: () => void;
}

export function PeriodControl({ period, range, onChange, onCustomize }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const value = period.type === 'recent' && PRESET_DAY_COUNTS.includes(period.dayCount) ? period.dayCount : 'custom';
  return (
    <>
      <SegmentedControl<number | 'custom'>
        label={t('history.period.label')}
        value={value}
        options={[
          ...PRESET_DAY_COUNTS.map((dayCount) => ({ value: dayCount, label: format.formatDuration(dayCount, 'day') })),
          { value: 'custom', label: t('history.period.custom') },
        ]}
        onChange={(choice) => (choice === 'custom' ? onCustomize() : onChange({ type: 'recent', dayCount: choice }))}
      />
      {value === 'custom' && (
        <RowGroup>
          <ValueRow
            icon="calendar-range"
            label={period.type === 'all' ? t('history.period.all') : describeRange(range, t, format)}
            onPress={onCustomize}
          />
        </RowGroup>
      )}
    </>
  );
}
