import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import type { Reminder } from '../../domain/records/reminder';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/describeOccurrence';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

interface Props {
  visible: boolean;
  reminder: Reminder;
  onAnswer: (showsDetails: boolean) => void;
  /** Dismissing gives no answer, so details stay hidden and the question returns. */
  onClose: () => void;
}

/** Shows the alert both ways, each above the button that chooses it. */
export function HealthPrivacySheet({ visible, reminder, onAnswer, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const time = useFormat().formatTime(reminder.times[0]!);
  return (
    <BottomSheet
      visible={visible}
      title={t('editor.healthPrivacy.title')}
      subtitle={t('editor.healthPrivacy.message')}
      onClose={onClose}
    >
      <View style={styles.option}>
        <Card variant="filled" padded={false}>
          <ListRow icon="bell" title={t('notifications.healthTitle')} detail={time} />
        </Card>
        <Button icon="eye-off" label={t('editor.healthPrivacy.hide')} onPress={() => onAnswer(false)} />
      </View>
      <View style={styles.option}>
        <Card variant="filled" padded={false}>
          <ListRow icon="bell" title={reminder.title} detail={joinDetails(time, reminder.health?.doseLabel)} />
        </Card>
        <Button variant="secondary" icon="eye" label={t('editor.healthPrivacy.show')} onPress={() => onAnswer(true)} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: { gap: 6, marginTop: SPACING.sm },
});
