import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_DATE } from '../../constants/limits';
import { addDays } from '../../domain/time/dates';
import { useFormat } from '../../hooks/useFormat';
import { ActionSheet } from '../ActionSheet';
import { DatePicker } from '../DatePicker';

interface Props {
  visible: boolean;
  /** `untilDate` is the first day with occurrences again. */
  onPause: (untilDate?: string) => void;
  onClose: () => void;
}

export function PauseSheet({ visible, onPause, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormat();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <ActionSheet
        visible={visible}
        onClose={onClose}
        title={t('detail.menu.pause')}
        subtitle={t('detail.suspension.pausedMessage')}
        actions={[
          { icon: 'pause', label: t('detail.pause.indefinitely'), onPress: () => onPause() },
          { icon: 'calendar', label: t('detail.pause.untilDate'), onPress: () => setIsPickerVisible(true) },
        ]}
      />
      <DatePicker
        visible={isPickerVisible}
        title={t('detail.pause.resumeDate')}
        minDate={addDays(today, 1)}
        maxDate={MAX_DATE}
        onSelect={onPause}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
