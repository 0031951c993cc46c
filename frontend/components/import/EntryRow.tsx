import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import type { ImportEntry } from '../../domain/import/ImportEntry';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';
import { AppText } from '../AppText';
import { CheckMark } from '../CheckMark';
import { GroupedRow, type RowPosition } from '../GroupedRow';
import { Icon } from '../Icon';
import { joinLabels } from '../RowLabel';
import { RowPressable } from '../RowPressable';
import { describeAdaptation, describeEntry } from './describeEntry';

const STATUS_ICONS = {
  rejected: { name: 'close-circle', color: 'error' },
  omitted: { name: 'minus-circle-outline', color: 'onSurfaceVariant' },
  duplicate: { name: 'check-all', color: 'onSurfaceVariant' },
} as const;

interface Props {
  entry: ImportEntry;
  index: number;
  position: RowPosition;
  isSelected: boolean;
  onSelect: (indexes: number[], isSelected: boolean) => void;
}

export const EntryRow = memo(function EntryRow({ entry, index, position, isSelected, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useAppTheme();
  const format = useFormat();
  const timeZone = useAppState((state) => state.timeZone);
  const isImportable = entry.status === 'importable';
  const title = entry.title || t('import.preview.untitled');
  const details = describeEntry(entry, timeZone, t, format);
  const changes = isImportable ? entry.adaptations.map((adaptation) => describeAdaptation(adaptation, t, format)) : [];
  const checkboxProps = isImportable && {
    role: 'checkbox' as const,
    'aria-checked': isSelected,
    onPress: () => onSelect([index], !isSelected),
  };

  return (
    <GroupedRow position={position}>
      <RowPressable {...checkboxProps} aria-label={joinLabels(title, ...details, ...changes)} style={styles.row}>
        {isImportable ? (
          <CheckMark key={index} checked={isSelected} shape="square" color="primary" />
        ) : (
          <Icon {...STATUS_ICONS[entry.status]} />
        )}
        <View style={styles.texts}>
          <AppText variant="rowTitle" numberOfLines={isLargeText ? 4 : 2}>
            {title}
          </AppText>
          {details.length > 0 && (
            <AppText variant="secondary" color="onSurfaceVariant">
              {details.join('\n')}
            </AppText>
          )}
          {changes.map((change) => (
            <View key={change} style={styles.change}>
              <Icon name="swap-horizontal" size={18} color="primary" />
              <AppText variant="secondary" style={styles.changeText}>
                {change}
              </AppText>
            </View>
          ))}
        </View>
      </RowPressable>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: 14 },
  texts: { flex: 1, gap: 2 },
  change: { flexDirection: 'row', gap: 6, marginTop: SPACING.xs },
  changeText: { flex: 1 },
});
