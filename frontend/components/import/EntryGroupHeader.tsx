import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import type { EntryGroup } from '../../domain/import/groupEntries';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';
import type { LabeledAction } from '../Banner';
import { Button } from '../Button';
import { SectionHeader } from '../SectionHeader';

interface Props {
  group: EntryGroup;
  entryCount: number;
  action?: LabeledAction;
}

export function EntryGroupHeader({ group, entryCount, action }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const title = t(`import.groups.${group}.title`);
  return (
    <View>
      <SectionHeader
        title={`${title}\u00a0·\u00a0${formatNumber(entryCount)}`}
        trailing={
          action && <Button {...action} accessibilityLabel={`${action.label}, ${title}`} variant="text" compact />
        }
        style={action ? styles.headerWithAction : styles.header}
      />
      <AppText variant="secondary" color="onSurfaceVariant" style={styles.hint}>
        {t(`import.groups.${group}.hint`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
  headerWithAction: { paddingTop: SPACING.md, paddingBottom: 0, paddingRight: 0, marginBottom: -SPACING.xs },
  hint: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
