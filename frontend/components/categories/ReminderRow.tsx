import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CategoryEntry } from '../../domain/categories/summarizeCategory';
import { useFormat } from '../../hooks/useFormat';
import { useReminderIcon } from '../../hooks/useReminderIcon';
import { ListRow } from '../ListRow';
import { describeReminderStatus } from './describeReminderStatus';

interface Props {
  entry: CategoryEntry;
}

function ReminderRowContent({ entry }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id: reminderId, title } = entry.reminder;
  const { icon, color } = useReminderIcon(reminderId);
  return (
    <ListRow
      {...describeReminderStatus(entry, t, format)}
      chevron
      testID="reminder-row"
      title={title}
      icon={icon}
      iconColor={color}
      onPress={() => navigation.navigate('ReminderDetail', { reminderId })}
    />
  );
}

export const ReminderRow = memo(ReminderRowContent);
