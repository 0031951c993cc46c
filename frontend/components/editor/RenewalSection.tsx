import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NOTICE_AMOUNT } from '../../constants/limits';
import { findNextRenewal } from '../../domain/editor/previewSchedule';
import type { NoticePeriod } from '../../domain/records/reminder';
import { useFormat } from '../../hooks/useFormat';
import { OptionRow } from '../OptionRow';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { ValueRow } from '../ValueRow';
import { CustomDurationRow } from './CustomDurationRow';
import { PriceField } from './PriceField';
import { SheetRow } from './SheetRow';
import { useEditorField } from './useEditorForm';
import { useScheduleDraft } from './useScheduleDraft';

const PRESET_PERIODS: (NoticePeriod | null)[] = [
  null,
  { amount: 14, unit: 'days' },
  { amount: 1, unit: 'months' },
  { amount: 2, unit: 'months' },
  { amount: 3, unit: 'months' },
];
const UNIT_OPTIONS = [
  { unit: 'day', maxCount: MAX_NOTICE_AMOUNT },
  { unit: 'month', maxCount: MAX_NOTICE_AMOUNT },
] as const;

export function RenewalSection(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { value: noticePeriod, onChange } = useEditorField('noticePeriod').field;
  const nextRenewal = findNextRenewal(useScheduleDraft(), format.today);
  const isSelected = (period: NoticePeriod | null): boolean =>
    period?.amount === noticePeriod?.amount && period?.unit === noticePeriod?.unit;
  const periods = PRESET_PERIODS.some(isSelected) ? PRESET_PERIODS : [...PRESET_PERIODS, noticePeriod];

  function describePeriod(period: NoticePeriod | null): string {
    if (!period) return t('editor.noticePeriod.none');
    return format.formatDuration(period.amount, period.unit === 'days' ? 'day' : 'month');
  }

  return (
    <Section title={t('editor.sections.renewal')}>
      <RowGroup>
        <SheetRow
          label={t('editor.fields.noticePeriod')}
          icon="timer-sand"
          value={describePeriod(noticePeriod)}
          subtitle={t('editor.noticePeriod.subtitle')}
          renderContent={() => (
            <>
              <RowGroup>
                {periods.map((period) => (
                  <OptionRow
                    key={describePeriod(period)}
                    label={describePeriod(period)}
                    selected={isSelected(period)}
                    onPress={() => onChange(period)}
                  />
                ))}
              </RowGroup>
              <CustomDurationRow<(typeof UNIT_OPTIONS)[number]>
                label={t('editor.noticePeriod.custom')}
                title={t('editor.fields.noticePeriod')}
                unitOptions={UNIT_OPTIONS}
                onSelect={(amount, { unit }) => onChange({ amount, unit: `${unit}s` } satisfies NoticePeriod)}
              />
            </>
          )}
        />
        {nextRenewal && (
          <ValueRow
            label={t('editor.fields.lastDayToCancel')}
            icon="calendar-remove"
            hint={nextRenewal.deadline < format.today ? t('editor.noticePeriod.deadlinePassed') : undefined}
            value={format.formatMediumDate(nextRenewal.deadline)}
          />
        )}
      </RowGroup>
      <PriceField />
    </Section>
  );
}
