import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { countReminders } from '../../domain/import/applyImport';
import { ENTRY_GROUPS, groupEntryIndexes, type EntryGroup } from '../../domain/import/groupEntries';
import type { ImportableEntry, ImportEntry } from '../../domain/import/ImportEntry';
import type { LabeledAction } from '../Banner';
import { Button } from '../Button';
import { HeroCard } from '../HeroCard';
import { Note } from '../Note';
import { ScreenList } from '../ScreenList';
import { listSectionItems, type SectionItem } from '../sectionItems';
import { StackScreen } from '../StackScreen';
import { EntryGroupHeader } from './EntryGroupHeader';
import { EntryRow } from './EntryRow';

interface Props {
  fileName: string;
  entries: ImportEntry[];
  isSaving: boolean;
  onConfirm: (entries: ImportableEntry[]) => void;
  onPickFile: () => void;
  onBack: () => void;
}

export function ImportPreview({ fileName, entries, isSaving, onConfirm, onPickFile, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const groups = useMemo(() => groupEntryIndexes(entries), [entries]);
  const items = useMemo(
    () => ENTRY_GROUPS.flatMap((group) => listSectionItems(group, groups[group], String)),
    [groups],
  );
  const [selectedIndexes, setSelectedIndexes] = useState(() => new Set([...groups.adapted, ...groups.exact]));

  const selectEntries = useCallback((indexes: number[], isSelected: boolean) => {
    setSelectedIndexes((previous) => {
      const next = new Set(previous);
      indexes.forEach((index) => (isSelected ? next.add(index) : next.delete(index)));
      return next;
    });
  }, []);

  const selectedEntries = entries.filter(
    (entry, index): entry is ImportableEntry => entry.status === 'importable' && selectedIndexes.has(index),
  );
  const reminderCount = countReminders(selectedEntries);
  const canImport = groups.adapted.length + groups.exact.length + groups.undated.length > 0;
  const summary = ENTRY_GROUPS.filter((group) => groups[group].length > 0)
    .map((group) => t(`import.groups.${group}.count`, { count: groups[group].length }))
    .join(' · ');

  function getGroupAction(group: EntryGroup): LabeledAction | undefined {
    if (group !== 'adapted' && group !== 'exact' && group !== 'undated') return undefined;
    const isFullySelected = groups[group].every((index) => selectedIndexes.has(index));
    return {
      label: t(isFullySelected ? 'import.preview.selectNone' : 'import.preview.selectAll'),
      onPress: () => selectEntries(groups[group], !isFullySelected),
    };
  }

  function renderItem({ item }: { item: SectionItem<EntryGroup, number> }): ReactElement {
    if (item.type === 'header') {
      return <EntryGroupHeader group={item.header} entryCount={item.rowCount} action={getGroupAction(item.header)} />;
    }
    return (
      <EntryRow
        entry={entries[item.row]!}
        index={item.row}
        position={item.position}
        isSelected={selectedIndexes.has(item.row)}
        onSelect={selectEntries}
      />
    );
  }

  function getConfirmLabel(): string {
    if (isSaving) return t('import.preview.saving');
    return reminderCount > 0 ? t('import.preview.confirm', { count: reminderCount }) : t('import.preview.noSelection');
  }

  const footer = canImport ? (
    <Button
      label={getConfirmLabel()}
      disabled={reminderCount === 0}
      loading={isSaving}
      onPress={() => onConfirm(selectedEntries)}
    />
  ) : (
    <Button label={t('import.pickAnother')} icon="folder-open" onPress={onPickFile} />
  );

  return (
    <StackScreen
      testID="import-preview"
      title={t('import.preview.title')}
      onBack={onBack}
      scrollable={false}
      footer={footer}
    >
      <ScreenList
        data={items}
        extraData={selectedIndexes}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={
          <View style={styles.header}>
            <HeroCard
              overline={fileName}
              title={
                canImport ? t('import.preview.toCreate', { count: reminderCount }) : t('import.preview.nothingNew')
              }
              detail={summary}
            />
            {canImport && <Note message={t('import.preview.notImported')} />}
          </View>
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
