import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { getListName, type ListCollection, type ListRecord } from '../../domain/lists/listRecords';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import type { SheetAction } from '../ActionSheet';
import { Button } from '../Button';
import { Checklist } from '../checklist/Checklist';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { ReadOnlyBanner } from '../premium/ReadOnlyBanner';
import { SectionHeader } from '../SectionHeader';
import { StackScreen } from '../StackScreen';
import { ListComposer } from './ListComposer';
import { ListMenu } from './ListMenu';
import { useListUpdater } from './useListUpdater';

interface Props extends Pick<ComponentProps<typeof Checklist>, 'isNumbered' | 'CheckboxComponent' | 'footer'> {
  collection: ListCollection;
  list: ListRecord;
  hero: ReactElement | null;
  sectionTitle: string;
  addLabel: string;
  emptyState: Pick<ComponentProps<typeof EmptyState>, 'icon' | 'ringIcons' | 'title' | 'message'>;
  /** The first line of the shared text. Defaults to the list's name. */
  shareHeading?: string;
  /** The menu's actions that need Premium. */
  editActions: readonly SheetAction[];
}

/** The screen of one shopping list, trip or procedure: its hero, its checklist, the field that adds to it and its menu. */
export function ListLayout({
  collection,
  list,
  hero,
  sectionTitle,
  addLabel,
  emptyState,
  shareHeading = getListName(list),
  editActions,
  ...checklistProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEdit } = usePremiumAccess();
  const updateItems = useListUpdater(collection, list.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isEditing, setIsEditing] = useState(false);
  const hasItems = list.items.length > 0;
  if (isEditing && !hasItems) setIsEditing(false);
  const editableMode = isEditing ? 'editing' : 'checking';

  const header = (
    <View>
      <View style={styles.summary}>
        <ReadOnlyBanner />
        {hero}
      </View>
      {hasItems && (
        <SectionHeader
          title={sectionTitle}
          style={canEdit && styles.headerWithButton}
          trailing={
            canEdit && (
              <Button
                variant="text"
                icon={isEditing ? 'check' : 'pencil'}
                label={t(isEditing ? 'checklist.finishEditing' : 'common.actions.edit')}
                onPress={() => setIsEditing(!isEditing)}
              />
            )
          }
        />
      )}
    </View>
  );
  return (
    <StackScreen
      title={getListName(list)}
      scrollable={false}
      onBack={navigation.goBack}
      actions={<IconButton icon="dots-vertical" label={t('common.actions.more')} onPress={() => setIsMenuOpen(true)} />}
      footer={canEdit && <ListComposer items={list.items} onUpdate={updateItems} label={addLabel} />}
    >
      <Checklist
        {...checklistProps}
        items={list.items}
        onUpdate={updateItems}
        mode={canEdit ? editableMode : 'readOnly'}
        header={header}
        emptyState={
          <View style={styles.emptyState}>
            <EmptyState compact {...emptyState} message={canEdit ? emptyState.message : t('checklist.readOnlyEmpty')} />
          </View>
        }
      />
      <ListMenu
        visible={isMenuOpen}
        collection={collection}
        list={list}
        shareHeading={shareHeading}
        leadingActions={canEdit ? editActions : []}
        onClose={() => setIsMenuOpen(false)}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  headerWithButton: { paddingTop: SPACING.sm, paddingBottom: 0, paddingRight: 0 },
  emptyState: { paddingTop: SPACING.lg },
});
