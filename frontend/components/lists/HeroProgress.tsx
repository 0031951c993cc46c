import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import type { ChecklistProgress } from '../../domain/checklist/checklistRules';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

interface Props {
  progress: ChecklistProgress;
}

export function HeroProgress({ progress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <ProgressBar variant="hero" progress={progress.ratio} label={t('checklist.progress')} style={styles.bar} />
      <AppText variant="label" color="onHero">
        {t('common.progress', { done: progress.doneCount, total: progress.totalCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bar: { flex: 1 },
});
