import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import type { ChecklistItem } from '../../domain/records/checklist';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { joinLabels } from '../RowLabel';

export interface ItemLabelProps {
  item: ChecklistItem;
  /** Shown before the text of an ordered step. */
  number?: number;
  /** Shown under the text. */
  badge?: ComponentProps<typeof Badge>;
}

function formatText({ item, number }: ItemLabelProps): string {
  return number === undefined ? item.text : `${number}. ${item.text}`;
}

/** Returns what a screen reader announces for an `ItemLabel`. */
export function describeItem(props: ItemLabelProps, t: TFunction): string {
  return joinLabels(formatText(props), props.item.fromAi ? t('checklist.verify') : undefined, props.badge?.label);
}

export function ItemLabel(props: ItemLabelProps): ReactElement {
  const { t } = useTranslation();
  const { item, badge } = props;
  return (
    <View style={styles.container}>
      <View style={styles.line}>
        <AppText struck={item.done} color={item.done ? 'onSurfaceVariant' : 'onSurface'}>
          {formatText(props)}
        </AppText>
        {item.fromAi && <Badge icon="creation" tone="accent" label={t('checklist.verify')} />}
      </View>
      {badge && <Badge {...badge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: 2 },
});
