import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { getProgress } from '../../domain/checklist/checklistRules';
import { getListName, type ListCollection, type ListRecord } from '../../domain/lists/listRecords';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';
import { joinLabels } from '../RowLabel';
import { SwipeableRow } from '../SwipeableRow';
import type { SwipeAction } from '../swipeActions';
import { useListDeletion } from './useListDeletion';

interface Props extends Pick<ComponentProps<typeof ListRow>, 'icon' | 'iconTone' | 'detail' | 'badge' | 'onPress'> {
  collection: ListCollection;
  list: ListRecord;
  showsProgress?: boolean;
}

/** A shopping list, trip or procedure with its progress. A swipe deletes it. */
export function OverviewRow({ collection, list, showsProgress = true, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation();
  const deleteWithUndo = useListDeletion(collection);
  const title = getListName(list);
  const { doneCount, totalCount, ratio } = getProgress(list.items);
  const progressText =
    showsProgress && totalCount > 0 ? t('common.progress', { done: doneCount, total: totalCount }) : undefined;
  const deleteAction: SwipeAction = {
    name: 'delete',
    label: t('common.actions.delete'),
    icon: 'delete',
    tone: 'error',
    onPress: () => deleteWithUndo(list),
  };
  return (
    <SwipeableRow actions={[deleteAction]} itemKey={list.id}>
      <ListRow
        {...rowProps}
        chevron
        title={title}
        accessibilityLabel={joinLabels(title, rowProps.detail, rowProps.badge?.label, progressText)}
      >
        {progressText && (
          <View aria-hidden style={styles.progress}>
            <ProgressBar progress={ratio} label={progressText} style={styles.bar} />
            <AppText variant="caption" color="onSurfaceVariant">
              {progressText}
            </AppText>
          </View>
        )}
      </ListRow>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: 2 },
  bar: { flex: 1 },
});
