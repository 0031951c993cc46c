import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';

const SOURCES = [
  { id: 'google', icon: 'calendar-month', color: 'indigo' },
  { id: 'apple', icon: 'calendar-today', color: 'magenta' },
  { id: 'outlook', icon: 'email', color: 'teal' },
  { id: 'todoist', icon: 'format-list-checks', color: 'rust' },
  { id: 'tasks', icon: 'checkbox-marked-circle', color: 'green' },
] as const;

const STEP_KEYS = ['first', 'second', 'third'] as const;

interface Props {
  onPickFile: () => void;
}

/** Lists the apps to import from. Each opens the steps that export its file. */
export function SourceGuide({ onPickFile }: Props): ReactElement {
  const { t } = useTranslation();
  const [sourceId, setSourceId] = useState<(typeof SOURCES)[number]['id']>('google');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  function pickFile(): void {
    closeSheet();
    onPickFile();
  }

  return (
    <Section title={t('import.start.sources')}>
      <RowGroup>
        {SOURCES.map(({ id, icon, color }) => (
          <ListRow
            key={id}
            icon={icon}
            iconColor={color}
            title={t(`import.sources.${id}.name`)}
            detail={t(id === 'todoist' ? 'import.start.csvFile' : 'import.start.icsFile')}
            chevron
            onPress={() => {
              setSourceId(id);
              setIsSheetVisible(true);
            }}
          />
        ))}
      </RowGroup>
      <BottomSheet
        visible={isSheetVisible}
        title={t(`import.sources.${sourceId}.name`)}
        onClose={closeSheet}
        footer={<Button label={t('import.start.action')} icon="folder-open" onPress={pickFile} />}
      >
        {STEP_KEYS.map((stepKey, index) => (
          <View key={stepKey} style={styles.step}>
            <Badge label={String(index + 1)} tone="primary" />
            <AppText style={styles.stepText}>{t(`import.sources.${sourceId}.${stepKey}`)}</AppText>
          </View>
        ))}
      </BottomSheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  stepText: { flex: 1 },
});
