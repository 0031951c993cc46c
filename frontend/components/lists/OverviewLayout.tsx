import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import type { ListRecord } from '../../domain/lists/listRecords';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import { AddRow } from '../AddRow';
import { EmptyState } from '../EmptyState';
import { GroupedRow } from '../GroupedRow';
import { IconButton } from '../IconButton';
import { ReadOnlyBanner } from '../premium/ReadOnlyBanner';
import { ScreenList } from '../ScreenList';
import { SectionHeader } from '../SectionHeader';
import { listSectionItems, type SectionItem } from '../sectionItems';
import { StackScreen } from '../StackScreen';

interface ListSection<List> {
  title: string;
  lists: readonly List[];
}

interface Props<List> {
  title: string;
  /** An empty section is left out. */
  sections: readonly ListSection<List>[];
  RowComponent: ComponentType<{ list: List }>;
  addLabel: string;
  /** Runs once the user has Premium. */
  onAdd: () => void;
  emptyState: Pick<ComponentProps<typeof EmptyState>, 'icon' | 'ringIcons' | 'title' | 'message' | 'compact'>;
  /** Shown to a subscriber, under the lists or the empty state. */
  footer?: ReactElement;
}

/** The screen that lists the shopping lists, the trips or the procedures. */
export function OverviewLayout<List extends ListRecord>({
  title,
  sections,
  RowComponent,
  addLabel,
  onAdd,
  emptyState,
  footer,
}: Props<List>): ReactElement {
  const { goBack } = useNavigation();
  const { canEdit, requirePremium } = usePremiumAccess();
  const items = sections.flatMap((section) => listSectionItems(section.title, section.lists, ({ id }) => id));
  const addList = (): void => requirePremium(onAdd);

  function renderItem({ item }: { item: SectionItem<string, List> }): ReactElement {
    if (item.type === 'header') {
      return <SectionHeader title={item.header} detail={String(item.rowCount)} />;
    }
    return (
      <GroupedRow position={item.position}>
        <RowComponent list={item.row} />
      </GroupedRow>
    );
  }

  if (items.length === 0) {
    return (
      <StackScreen title={title} onBack={goBack}>
        <EmptyState {...emptyState} action={{ icon: 'plus', label: addLabel, onPress: addList }} />
        {canEdit && footer}
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={title}
      scrollable={false}
      onBack={goBack}
      actions={<IconButton icon="plus" label={addLabel} onPress={addList} />}
    >
      <ScreenList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListHeaderComponent={<ReadOnlyBanner />}
        ListFooterComponent={
          canEdit ? (
            <View style={styles.footer}>
              <AddRow label={addLabel} onPress={addList} />
              {footer}
            </View>
          ) : null
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.md, gap: SPACING.md },
});
