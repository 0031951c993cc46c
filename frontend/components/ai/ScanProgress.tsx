import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SPACING } from '../../constants/tokens';
import type { ExtractionProgress } from '../../services/documents/TextExtractor';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { ProgressBar } from '../ProgressBar';

interface Props {
  task: 'reading' | 'sending';
  progress?: ExtractionProgress;
  onCancel: () => void;
}

export function ScanProgress({ task, progress, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t(`scan.${task}.title`);
  return (
    <EmptyState
      icon={task === 'reading' ? 'text-recognition' : 'creation'}
      title={title}
      message={t(`scan.${task}.message`)}
      secondaryAction={{ label: t('common.actions.cancel'), onPress: onCancel }}
    >
      {progress && progress.pageCount > 1 ? (
        <>
          <ProgressBar
            label={title}
            progress={(progress.pageNumber - 0.5) / progress.pageCount}
            style={styles.progress}
          />
          <AppText aria-live="polite" variant="label" align="center">
            {t('scan.reading.page', { ...progress })}
          </AppText>
        </>
      ) : (
        <ActivityIndicator size={32} aria-label={title} />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: SPACING.xxl },
});
