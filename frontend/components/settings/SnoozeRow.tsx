import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SNOOZE_DURATIONS_MIN } from '../../domain/records/settings';
import { useFormat } from '../../hooks/useFormat';
import { useAppState, useStore } from '../../hooks/useStore';
import { updateSettings } from '../../store/settingsActions';
import { BottomSheet } from '../BottomSheet';
import { OptionRow } from '../OptionRow';
import { RowGroup } from '../RowGroup';
import { ValueRow } from '../ValueRow';

export function SnoozeRow(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const selectedMin = useAppState((state) => state.data.settings.snoozeMin);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('settings.alerts.snooze');
  return (
    <>
      <ValueRow
        icon="alarm-snooze"
        label={label}
        value={format.formatMinutes(selectedMin)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={label}
        subtitle={t('settings.alerts.snoozeHint')}
        onClose={() => setIsOpen(false)}
      >
        <RowGroup>
          {SNOOZE_DURATIONS_MIN.map((snoozeMin) => (
            <OptionRow
              key={snoozeMin}
              label={format.formatMinutes(snoozeMin)}
              selected={snoozeMin === selectedMin}
              onPress={() => {
                if (updateSettings(store, { snoozeMin })) setIsOpen(false);
              }}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
