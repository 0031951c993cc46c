import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS, GUTTER, RADIUS, SIZES, SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppText } from './AppText';
import { BodyBottomPaddingContext } from './ScreenLayout';
import { useFocusedInputScroll } from './useFocusedInputScroll';

const DISMISS_DISTANCE = 96;
/** dp per second. */
const DISMISS_VELOCITY = 800;

export interface SheetProps {
  visible: boolean;
  /** Called for a drag, a tap on the backdrop and Android's back button. The sheet closes when `visible` turns false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** A control beside the title. */
  headerAction?: ReactNode;
  /** Fixed under the body, above the keyboard and the safe area. */
  footer?: ReactNode;
  /** True sizes the sheet to its padded, scrolling children. False gives a full-height bare area, for a `ScreenList`. */
  scrollable?: boolean;
  /** False ignores the drag, the backdrop and the back button, such as during a write. */
  dismissible?: boolean;
  testID?: string;
  children?: ReactNode;
}

/** The backdrop and the sliding panel of a `BottomSheet`. */
export function SheetPanel({
  visible,
  onClose,
  title,
  subtitle,
  headerAction,
  footer,
  scrollable = true,
  dismissible = true,
  testID,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const scrollProps = useFocusedInputScroll();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // The divider above the footer shows that the body scrolls. A difference under 1 dp is a rounding error.
  const dividerColor = contentHeight - viewportHeight >= 1 ? colors.outlineVariant : 'transparent';

  useEffect(() => {
    const duration = visible ? DURATIONS.slow : DURATIONS.normal;
    openProgress.set(
      withTiming(visible ? 1 : 0, { duration, easing: (visible ? Easing.out : Easing.in)(Easing.cubic) }),
    );
  }, [visible, openProgress]);

  const dragGesture = Gesture.Pan()
    .enabled(dismissible)
    .activeOffsetY(SPACING.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)) scheduleOnRN(onClose);
      // The owner may keep the sheet open, for example to ask about unsaved text.
      dragOffset.set(withTiming(0, { duration: DURATIONS.slow, easing: Easing.in(Easing.cubic) }));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <View aria-hidden={!visible} style={[styles.fill, !visible && styles.inert]}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.controls.closeSheet')}
          disabled={!dismissible}
          onPress={onClose}
          style={styles.backdrop}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.md }]}
      >
        <Animated.View
          testID={testID}
          style={[
            styles.panel,
            !scrollable && styles.fill,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.handle, { backgroundColor: colors.outline }]} />
              <View style={styles.titleLine}>
                <AppText role="heading" variant="barTitle" numberOfLines={3}>
                  {title}
                </AppText>
                {headerAction}
              </View>
            </View>
          </GestureDetector>
          {scrollable ? (
            <ScrollView
              {...scrollProps}
              persistentScrollbar
              alwaysBounceVertical={false}
              onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.scrollContent}
            >
              {subtitle ? <AppText color="onSurfaceVariant">{subtitle}</AppText> : null}
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>
              {subtitle ? (
                <AppText color="onSurfaceVariant" style={styles.fixedSubtitle}>
                  {subtitle}
                </AppText>
              ) : null}
              <BodyBottomPaddingContext value={SPACING.lg}>{children}</BodyBottomPaddingContext>
            </View>
          )}
          {footer ? <View style={[styles.footer, { borderTopColor: dividerColor }]}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  inert: { pointerEvents: 'none' },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
  },
  header: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  scroll: { flexGrow: 0 },
  scrollContent: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  fixedSubtitle: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    borderTopWidth: SIZES.border,
  },
});
