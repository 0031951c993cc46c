import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ImportPreview } from '../../components/import/ImportPreview';
import { SourceGuide } from '../../components/import/SourceGuide';
import { useImportFlow } from '../../components/import/useImportFlow';
import { Note } from '../../components/Note';
import { ProgressBar } from '../../components/ProgressBar';
import { StackScreen } from '../../components/StackScreen';
import { SPACING } from '../../constants/tokens';
import { MAX_IMPORT_ENTRY_COUNT, MAX_IMPORT_SIZE_MB } from '../../domain/import/importLimits';
import { useFormat } from '../../hooks/useFormat';
import type { RootScreenProps } from '../navigation/routes';

const RING_ICONS = ['calendar-month', 'format-list-checks', 'bell', 'repeat'] as const;

export function ImportScreen({ navigation }: RootScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { step, pickFile, saveEntries, removeImported, resetFlow } = useImportFlow();
  // Android's back button and the iOS gesture act as the preview's back arrow does.
  usePreventRemove(step.type === 'preview', resetFlow);
  const screenProps = { testID: 'import-screen', title: t('import.title'), onBack: () => navigation.goBack() };

  switch (step.type) {
    case 'start':
      return (
        <StackScreen
          {...screenProps}
          footer={<Button label={t('import.start.action')} icon="folder-open" onPress={pickFile} />}
        >
          <EmptyState
            compact
            icon="tray-arrow-down"
            ringIcons={RING_ICONS}
            title={t('import.start.title')}
            message={t('import.start.message')}
          />
          <SourceGuide onPickFile={pickFile} />
          <Note icon="shield-check" message={t('import.start.privacy')} />
        </StackScreen>
      );

    case 'reading':
      return (
        <StackScreen {...screenProps}>
          <EmptyState
            icon="file-search"
            ringIcons={RING_ICONS}
            title={t('import.reading.title')}
            message={t('import.reading.message')}
          >
            <ProgressBar progress={step.progress} label={t('import.reading.title')} style={styles.progress} />
          </EmptyState>
        </StackScreen>
      );

    case 'refused':
      return (
        <StackScreen {...screenProps}>
          <ErrorState
            icon="file-alert"
            title={t(`import.refusals.${step.cause}.title`)}
            message={t(`import.refusals.${step.cause}.message`, {
              sizeMb: MAX_IMPORT_SIZE_MB,
              entryCount: format.formatNumber(MAX_IMPORT_ENTRY_COUNT),
            })}
            action={{ label: t('import.pickAnother'), icon: 'folder-open', onPress: pickFile }}
            secondaryAction={{ label: t('import.showSources'), onPress: resetFlow }}
          />
        </StackScreen>
      );

    case 'preview':
      return (
        <ImportPreview
          fileName={step.fileName}
          entries={step.entries}
          isSaving={step.entriesToSave !== undefined}
          onConfirm={saveEntries}
          onPickFile={pickFile}
          onBack={resetFlow}
        />
      );

    case 'done': {
      const { reminders, categories } = step.imported;
      const openRadar = (): void => navigation.popTo('Tabs', { screen: 'Radar' });
      return (
        <StackScreen {...screenProps} footer={<Button label={t('import.done.action')} onPress={openRadar} />}>
          <EmptyState
            icon="check-bold"
            ringIcons={RING_ICONS}
            title={t('import.done.title', { count: reminders.length })}
            message={
              categories.length > 0
                ? t('import.done.withCategories', { count: categories.length })
                : t('import.done.message')
            }
          >
            <View style={styles.doneActions}>
              <Button label={t('import.done.another')} variant="secondary" icon="folder-open" onPress={pickFile} />
              <Button label={t('import.done.undo')} variant="text" icon="undo" onPress={removeImported} />
            </View>
          </EmptyState>
        </StackScreen>
      );
    }
  }
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: SPACING.xxl },
  doneActions: { alignSelf: 'center', maxWidth: '100%', gap: SPACING.xs },
});
