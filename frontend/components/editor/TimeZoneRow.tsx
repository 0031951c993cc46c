import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EditorValues, ScheduleValues } from '../../domain/editor/editorValues';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';
import { getTimeZoneCity } from '../../i18n/describeSchedule';
import { OptionRow } from '../OptionRow';
import { RowGroup } from '../RowGroup';
import { SheetRow } from './SheetRow';
import { useDerivedValue } from './useEditorForm';

type ZoneChoice = Pick<ScheduleValues, 'timezone' | 'timezoneMode'>;

export function TimeZoneRow(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { setValue } = useFormContext<EditorValues>();
  const deviceZone = useAppState((state) => state.timeZone);
  const { schedule, type } = useDerivedValue((values) => ({ schedule: values.schedule, type: values.type }));
  // The reminder's own zone stays in `choices` after another is selected.
  const [initialZone] = useState(schedule.timezone);
  const choices: ZoneChoice[] = [
    { timezoneMode: 'device', timezone: deviceZone },
    ...[...new Set([initialZone, deviceZone])].map((timezone) => ({ timezoneMode: 'fixed' as const, timezone })),
  ];

  function isSelected({ timezone, timezoneMode }: ZoneChoice): boolean {
    return timezoneMode === schedule.timezoneMode && (timezoneMode === 'device' || timezone === schedule.timezone);
  }

  function describeChoice({ timezone, timezoneMode }: ZoneChoice): string {
    return t(`editor.timeZone.${timezoneMode}`, { city: getTimeZoneCity(timezone) });
  }

  function describeEffect({ timezone, timezoneMode }: ZoneChoice): string {
    if (timezoneMode === 'device' && type === 'health') return t('editor.timeZone.deviceHealthHint');
    const time = format.formatTime(schedule.times[0]!);
    return t(`editor.timeZone.${timezoneMode}Hint`, { time, city: getTimeZoneCity(timezone) });
  }

  return (
    <SheetRow
      isSingleChoice
      label={t('editor.fields.timeZone')}
      icon="earth"
      value={describeChoice(schedule)}
      renderContent={(closeSheet) => (
        <RowGroup>
          {choices.map((choice) => (
            <OptionRow
              key={choice.timezoneMode + choice.timezone}
              label={describeChoice(choice)}
              hint={describeEffect(choice)}
              selected={isSelected(choice)}
              onPress={() => {
                // Selecting `device` again would move a health reminder whose time zone prompt is unanswered.
                if (!isSelected(choice)) setValue('schedule', { ...schedule, ...choice }, { shouldDirty: true });
                closeSheet();
              }}
            />
          ))}
        </RowGroup>
      )}
    />
  );
}
