import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { TONE_ROLES } from '../constants/themeColors';
import { SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowSwipedContext, SwipeActionsContext, type SwipeAction } from './swipeActions';

const ACTION_WIDTH = 84;

interface Props {
  /** Revealed by a swipe to the left. An empty array disables the gesture. */
  actions: readonly SwipeAction[];
  /** Identifies the item shown. When a list recycles the row for another item, the row closes. */
  itemKey?: string;
  /** A row here that calls `useSwipeAccessibility`, such as `ListRow`, offers `actions` as accessibility actions. */
  children: ReactNode;
}

export function SwipeableRow({ actions, itemKey, children }: Props): ReactElement {
  const { colors } = useAppTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The buttons are mounted only once a swipe starts, so closed rows are cheap and expose no hidden controls.
  const [revealedItem, setRevealedItem] = useState<{ itemKey?: string } | null>(null);
  const isRevealed = revealedItem !== null && revealedItem.itemKey === itemKey;
  const isRecycledWhileOpen = revealedItem !== null && !isRevealed;

  useEffect(() => {
    if (isRecycledWhileOpen) swipeableRef.current?.close();
  }, [isRecycledWhileOpen]);

  function renderAction({ name, label, icon, tone = 'neutral', onPress }: SwipeAction): ReactElement {
    const { foreground, background } = TONE_ROLES[tone];
    return (
      <Pressable
        key={name}
        role="button"
        aria-label={label}
        onPress={() => {
          swipeableRef.current?.close();
          onPress();
        }}
        style={({ pressed }) => [styles.action, { backgroundColor: colors[background] }, pressed && styles.pressed]}
      >
        <Icon name={icon} size={22} color={foreground} />
        <AppText variant="badge" color={foreground} align="center" maxScale={1.2}>
          {label}
        </AppText>
      </Pressable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={actions.length > 0}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      onSwipeableOpenStartDrag={() => setRevealedItem({ itemKey })}
      onSwipeableClose={() => setRevealedItem(null)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
          {isRevealed && actions.map(renderAction)}
        </View>
      )}
    >
      <RowSwipedContext value={isRevealed}>
        <SwipeActionsContext value={actions}>{children}</SwipeActionsContext>
      </RowSwipedContext>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingHorizontal: SPACING.xs },
  pressed: { opacity: 0.7 },
});
