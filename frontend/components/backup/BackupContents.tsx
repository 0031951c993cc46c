import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { SPACING } from '../../constants/tokens';
import type { Backup } from '../../domain/backup/backupFormat';
import { countRecords, type RecordType } from '../../domain/backup/countRecords';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { joinLabels } from '../RowLabel';

const RECORD_ICONS: Record<RecordType | 'history', IconName> = {
  reminders: 'bell',
  categories: 'shape',
  expenses: 'wallet',
  shoppingLists: 'basket',
  trips: 'bag-suitcase',
  procedures: 'clipboard-check',
  history: 'history',
};

interface Props {
  backup: Backup;
}

export function BackupContents({ backup }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const counts = [...countRecords(backup.data), { type: 'history', count: backup.history.length } as const];
  return (
    <Card>
      <AppText role="heading" variant="rowTitle">
        {t('backup.restore.contents')}
      </AppText>
      {counts.map(({ type, count }) => {
        const label = t(`backup.records.${type}`);
        const value = format.formatNumber(count);
        return (
          <View key={type} accessible role="group" aria-label={joinLabels(label, value)} style={styles.row}>
            <Icon name={RECORD_ICONS[type]} size={20} color="primary" />
            <AppText maxScale={1.6} style={styles.label}>
              {label}
            </AppText>
            <AppText maxScale={1.6} weight="bold">
              {value}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
