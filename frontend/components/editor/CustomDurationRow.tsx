import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { AddRow } from '../AddRow';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { SegmentedControl } from '../SegmentedControl';
import { CountField } from './CountField';

const INITIAL_COUNT = 30;

interface UnitOption {
  unit: 'minute' | 'hour' | 'day' | 'month';
  maxCount: number;
}

interface Props<Option> {
  label: string;
  title: string;
  subtitle?: string;
  unitOptions: readonly [Option, ...Option[]];
  disabled?: boolean;
  onSelect: (count: number, option: Option) => void;
}

/** A dashed row that opens a sheet for a duration outside the presets. */
export function CustomDurationRow<Option extends UnitOption>({
  label,
  unitOptions,
  disabled,
  onSelect,
  ...sheetProps
}: Props<Option>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const [unit, setUnit] = useState(unitOptions[0].unit);
  const [enteredCount, setEnteredCount] = useState(INITIAL_COUNT);
  const option = unitOptions.find((candidate) => candidate.unit === unit) ?? unitOptions[0];
  const count = Math.min(enteredCount, option.maxCount);

  function confirmDuration(): void {
    setIsOpen(false);
    onSelect(count, option);
  }

  return (
    <>
      <AddRow label={label} disabled={disabled} onPress={() => setIsOpen(true)} />
      <BottomSheet
        {...sheetProps}
        visible={isOpen}
        footer={<Button label={t('common.actions.add')} onPress={confirmDuration} />}
        onClose={() => setIsOpen(false)}
      >
        <SegmentedControl
          label={t('editor.duration.unit')}
          options={unitOptions.map((item) => ({ value: item.unit, label: t(`editor.duration.units.${item.unit}`) }))}
          value={unit}
          onChange={setUnit}
        />
        <CountField
          label={t('editor.duration.amount')}
          description={format.formatDuration(count, unit)}
          value={count}
          max={option.maxCount}
          onChange={setEnteredCount}
        />
      </BottomSheet>
    </>
  );
}
