import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';

import type { IconName } from '../constants/icons';
import type { Tone } from '../constants/themeColors';
import { SPACING } from '../constants/tokens';
import type { CategoryColor } from '../domain/records/category';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { joinLabels } from './RowLabel';
import { RowPressable } from './RowPressable';
import { useSwipeAccessibility } from './swipeActions';

/** Leaves more width to enlarged text. */
const COMPACT_TILE_SIZE = 32;
/** A longer `value` goes under the title, which would otherwise break inside a word. */
const MAX_INLINE_VALUE_LENGTH = 12;
/** The same limit for a row with an icon in a window under `MIN_WIDE_WINDOW_WIDTH`. */
const MAX_NARROW_INLINE_VALUE_LENGTH = 8;
const MIN_WIDE_WINDOW_WIDTH = 360;

type BadgeProps = ComponentProps<typeof Badge>;

interface Props extends Pick<AccessibilityProps, 'accessibilityLabel' | 'accessibilityHint'> {
  title: string;
  detail?: string;
  icon?: IconName;
  iconColor?: CategoryColor;
  iconTone?: Tone;
  /** Static content in place of the icon tile. */
  leading?: ReactNode;
  /** Shown before `detail`. */
  badge?: BadgeProps;
  /** Shown at the end of the row. */
  trailingBadge?: BadgeProps;
  /** Bold text at the end of the row, such as an amount. */
  value?: string;
  struck?: boolean;
  chevron?: boolean;
  /** A control beside the pressable area, such as a `CheckCircle` or an `IconButton`. */
  control?: ReactNode;
  /** Static content under the detail line, such as a `ProgressBar`. */
  children?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  detail,
  icon,
  iconColor,
  iconTone,
  leading,
  badge,
  trailingBadge,
  value,
  struck,
  chevron,
  control,
  children,
  accessibilityLabel,
  ...pressableProps
}: Props): ReactElement {
  const { isLargeText } = useAppTheme();
  const swipeAccessibility = useSwipeAccessibility();
  const { width: windowWidth } = useWindowDimensions();
  const hasIcon = Boolean(icon ?? leading);
  const maxValueLength =
    hasIcon && windowWidth < MIN_WIDE_WINDOW_WIDTH ? MAX_NARROW_INLINE_VALUE_LENGTH : MAX_INLINE_VALUE_LENGTH;
  const isStacked = isLargeText || (value ?? '').length > maxValueLength;
  const trailingContent = (
    <>
      {value ? (
        <AppText variant="rowTitle" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailingBadge && <Badge {...trailingBadge} />}
    </>
  );
  return (
    <View style={[styles.row, Boolean(control) && styles.rowWithControl]}>
      <RowPressable
        {...pressableProps}
        {...swipeAccessibility}
        aria-label={accessibilityLabel ?? joinLabels(title, detail, badge?.label, value, trailingBadge?.label)}
        style={[styles.content, hasIcon && styles.contentWithIcon, Boolean(control) && styles.contentWithControl]}
      >
        {icon && (
          <IconTile icon={icon} color={iconColor} tone={iconTone} size={isLargeText ? COMPACT_TILE_SIZE : undefined} />
        )}
        {leading}
        <View style={styles.texts}>
          <AppText
            variant="rowTitle"
            color={struck ? 'onSurfaceVariant' : 'onSurface'}
            struck={struck}
            numberOfLines={isLargeText ? 4 : 2}
          >
            {title}
          </AppText>
          {badge || detail ? (
            <View style={styles.details}>
              {detail ? (
                <AppText variant="secondary" color="onSurfaceVariant">
                  {detail}
                </AppText>
              ) : null}
              {badge && <Badge {...badge} />}
            </View>
          ) : null}
          {isStacked && trailingContent}
          {children}
        </View>
        {!isStacked && trailingContent}
        {chevron && <Icon name="chevron-right" size={20} color="onSurfaceVariant" />}
      </RowPressable>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rowWithControl: { paddingRight: 6 },
  content: { paddingVertical: 11 },
  contentWithIcon: { paddingLeft: SPACING.md },
  contentWithControl: { paddingRight: SPACING.xs },
  texts: { flex: 1, gap: 2 },
  // Reversed so that the badge is drawn first while the reading order stays title, detail, state.
  details: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  value: { flexShrink: 0 },
});
