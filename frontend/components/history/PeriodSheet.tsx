import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_DATE, MIN_DATE } from '../../constants/limits';
import { setRangeBound, type HistoryPeriod } from '../../domain/history/historyPeriod';
import type { DateRange } from '../../domain/time/dates';
import { useFormat } from '../../hooks/useFormat';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { DatePicker } from '../DatePicker';
import { RowGroup } from '../RowGroup';
import { ValueRow } from '../ValueRow';

const RANGE_BOUNDS = ['fromDate', 'toDate'] as const;

interface Props {
  visible: boolean;
  /** The dates that the two fields start from. */
  range: DateRange;
  /** Called after `onClose`. */
  onSelect: (period: HistoryPeriod) => void;
  onClose: () => void;
}

export function PeriodSheet({ visible, range, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDateWithYear, formatDuration } = useFormat();
  const [editedRange, setEditedRange] = useState<DateRange | null>(null);
  const [openBound, setOpenBound] = useState<keyof DateRange | null>(null);
  const bound = useRetainedValue(openBound) ?? 'fromDate';
  const draftRange = editedRange ?? range;

  const presets: { label: string; period: HistoryPeriod }[] = [
    { label: formatDuration(90, 'day'), period: { type: 'recent', dayCount: 90 } },
    { label: formatDuration(1, 'year'), period: { type: 'recent', dayCount: 365 } },
    { label: t('history.period.all'), period: { type: 'all' } },
  ];

  function closeSheet(): void {
    setEditedRange(null);
    onClose();
  }

  function selectPeriod(period: HistoryPeriod): void {
    closeSheet();
    onSelect(period);
  }

  return (
    <>
      <BottomSheet
        visible={visible}
        title={t('history.period.title')}
        onClose={closeSheet}
        footer={
          <Button
            label={t('history.period.apply')}
            onPress={() => selectPeriod({ type: 'dates', range: draftRange })}
          />
        }
      >
        <ChipRow>
          {presets.map(({ label, period }) => (
            <Chip key={label} label={label} onPress={() => selectPeriod(period)} />
          ))}
        </ChipRow>
        <RowGroup>
          {RANGE_BOUNDS.map((rowBound) => (
            <ValueRow
              key={rowBound}
              icon={rowBound === 'fromDate' ? 'calendar-start' : 'calendar-end'}
              label={t(`history.period.${rowBound}`)}
              value={formatDateWithYear(draftRange[rowBound])}
              onPress={() => setOpenBound(rowBound)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
      <DatePicker
        visible={openBound !== null}
        title={t(`history.period.pick.${bound}`)}
        value={draftRange[bound]}
        minDate={MIN_DATE}
        maxDate={MAX_DATE}
        onSelect={(date) => setEditedRange(setRangeBound(draftRange, bound, date))}
        onClose={() => setOpenBound(null)}
      />
    </>
  );
}
