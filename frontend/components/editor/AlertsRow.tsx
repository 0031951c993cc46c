import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_ALERT_COUNT, MAX_ALERT_OFFSET_MIN, MAX_ALERT_REPEAT_COUNT } from '../../constants/limits';
import { SPACING } from '../../constants/tokens';
import type { AlertValues } from '../../domain/editor/editorValues';
import { ALERT_REPEAT_INTERVALS_MIN } from '../../domain/records/reminder';
import { useFormat } from '../../hooks/useFormat';
import { describeAlertOffset, describeAlerts } from '../../i18n/describeAlerts';
import { OptionRow } from '../OptionRow';
import { RowGroup } from '../RowGroup';
import { SegmentedControl } from '../SegmentedControl';
import { Stepper } from '../Stepper';
import { SwitchRow } from '../SwitchRow';
import { CustomDurationRow } from './CustomDurationRow';
import { SheetRow } from './SheetRow';
import { useEditorField } from './useEditorForm';

const HOUR_MIN = 60;
const DAY_MIN = 24 * HOUR_MIN;
const PRESET_OFFSETS_MIN = [0, 10, HOUR_MIN, DAY_MIN, MAX_ALERT_OFFSET_MIN];
const UNIT_OPTIONS = [
  { unit: 'minute', unitMin: 1, maxCount: MAX_ALERT_OFFSET_MIN },
  { unit: 'hour', unitMin: HOUR_MIN, maxCount: MAX_ALERT_OFFSET_MIN / HOUR_MIN },
  { unit: 'day', unitMin: DAY_MIN, maxCount: MAX_ALERT_OFFSET_MIN / DAY_MIN },
] as const;
const DEFAULT_REPEAT = { intervalMin: 10, count: 3 } as const;

interface OptionsProps {
  alerts: AlertValues;
  onChange: (alerts: AlertValues) => void;
}

function sortUniqueOffsets(offsets: number[]): number[] {
  return [...new Set(offsets)].sort((first, second) => first - second);
}

function OffsetOptions({ alerts, onChange }: OptionsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const offsets = alerts.alertOffsetsMin;
  const isFull = offsets.length >= MAX_ALERT_COUNT;
  const changeOffsets = (nextOffsets: number[]): void =>
    onChange({ ...alerts, alertOffsetsMin: sortUniqueOffsets(nextOffsets) });

  return (
    <>
      <RowGroup>
        {sortUniqueOffsets([...PRESET_OFFSETS_MIN, ...offsets]).map((offset) => {
          const isSelected = offsets.includes(offset);
          return (
            <OptionRow
              key={offset}
              multiple
              label={format.capitalize(describeAlertOffset(offset, t, format))}
              selected={isSelected}
              disabled={isFull && !isSelected}
              onPress={() =>
                changeOffsets(isSelected ? offsets.filter((other) => other !== offset) : [...offsets, offset])
              }
            />
          );
        })}
      </RowGroup>
      <CustomDurationRow<(typeof UNIT_OPTIONS)[number]>
        label={t('editor.alerts.custom')}
        title={t('editor.alerts.customTitle')}
        subtitle={t('editor.alerts.customLimit')}
        unitOptions={UNIT_OPTIONS}
        disabled={isFull}
        onSelect={(count, { unitMin }) => changeOffsets([...offsets, count * unitMin])}
      />
    </>
  );
}

function RepeatOptions({ alerts, onChange }: OptionsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const hasAlerts = alerts.alertOffsetsMin.length > 0;
  const repeat = hasAlerts ? alerts.alertRepeat : undefined;
  const changeRepeat = (alertRepeat: AlertValues['alertRepeat']): void => onChange({ ...alerts, alertRepeat });

  return (
    <RowGroup>
      <SwitchRow
        label={t('editor.alerts.repeat')}
        hint={t('editor.alerts.repeatHint')}
        value={repeat !== undefined}
        disabled={!hasAlerts}
        onChange={(isOn) => changeRepeat(isOn ? DEFAULT_REPEAT : undefined)}
      />
      {repeat && (
        <View style={styles.repeatOptions}>
          <SegmentedControl
            label={t('editor.alerts.repeatInterval')}
            options={ALERT_REPEAT_INTERVALS_MIN.map((value) => ({ value, label: format.formatMinutes(value) }))}
            value={repeat.intervalMin}
            onChange={(intervalMin) => changeRepeat({ ...repeat, intervalMin })}
          />
          <Stepper
            label={t('editor.alerts.repeatCount')}
            value={repeat.count}
            valueText={t('editor.alerts.repeatCountValue', { count: repeat.count })}
            min={1}
            max={MAX_ALERT_REPEAT_COUNT}
            onChange={(count) => changeRepeat({ ...repeat, count })}
          />
        </View>
      )}
    </RowGroup>
  );
}

export function AlertsRow(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { value: alerts, onChange } = useEditorField('alerts').field;
  const alertCount = alerts.alertOffsetsMin.length;
  return (
    <SheetRow
      label={t('editor.fields.alerts')}
      icon={alertCount > 0 ? 'bell' : 'bell-off'}
      value={describeAlerts(alerts, t, format)}
      subtitle={t(`editor.alerts.${alertCount < MAX_ALERT_COUNT ? 'limit' : 'limitReached'}`, {
        limit: MAX_ALERT_COUNT,
      })}
      renderContent={() => (
        <>
          <OffsetOptions alerts={alerts} onChange={onChange} />
          <RepeatOptions alerts={alerts} onChange={onChange} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  repeatOptions: { gap: SPACING.md, padding: SPACING.lg },
});
