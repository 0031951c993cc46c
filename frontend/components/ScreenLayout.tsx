import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity } from '../constants/themeColors';
import { GUTTER, SIZES, SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { useToastClearance } from './useToastClearance';

/** The bottom padding that keeps the end of the body's content clear of the safe area and any floating footer. */
export const BodyBottomPaddingContext = createContext<number>(SPACING.xl);

export interface ScreenBodyProps {
  /** True puts the children in a padded scroll view, 12 dp apart. False gives them the bare area, for a `ScreenList`. */
  scrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** Fixed above the keyboard and the safe area. */
  footer?: ReactNode;
  /**
   * `bar` is a bordered surface and `plain` shows the page colour. `floating` and `transparent` lie over the body, and
   * `floating` fades it out.
   */
  footerVariant?: 'bar' | 'plain' | 'floating' | 'transparent';
  testID?: string;
  children: ReactNode;
}

interface Props extends ScreenBodyProps {
  header: ReactNode;
}

/** The layout under `TabScreen` and `StackScreen`: safe areas, the keyboard, the body and the footer. */
export function ScreenLayout({
  header,
  scrollable = true,
  scrollRef,
  footer,
  footerVariant = 'bar',
  testID,
  children,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  // A tab bar already covers the safe area.
  const bottomInset = tabBarHeight > 0 ? 0 : insets.bottom;
  const coveredHeight = footerVariant === 'floating' || footerVariant === 'transparent' ? footerHeight : 0;
  const bodyBottomPadding = SPACING.xl + (footer ? coveredHeight : bottomInset);
  useToastClearance(tabBarHeight + footerHeight);

  const rootStyle = [
    styles.fill,
    {
      backgroundColor: colors.background,
      paddingTop: insets.top,
      paddingLeft: insets.left,
      paddingRight: insets.right,
    },
  ];
  const bodyStyle = [styles.fill, { marginBottom: -coveredHeight }];
  const footerView = footer ? (
    <View
      onLayout={(event: LayoutChangeEvent) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
      style={[
        styles.footer,
        { paddingBottom: bottomInset + SPACING.md },
        footerVariant === 'bar' && [
          styles.bar,
          { backgroundColor: colors.surface, borderTopColor: colors.outlineVariant },
        ],
        footerVariant === 'plain' && { backgroundColor: colors.background },
      ]}
    >
      {footerVariant === 'floating' && (
        <LinearGradient
          colors={[applyOpacity(colors.background, 0), colors.background]}
          locations={[0, 0.7]}
          style={styles.fade}
        />
      )}
      {footer}
    </View>
  ) : null;

  if (!scrollable) {
    return (
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} testID={testID} style={rootStyle}>
        {header}
        <View style={bodyStyle}>
          <BodyBottomPaddingContext value={bodyBottomPadding}>{children}</BodyBottomPaddingContext>
        </View>
        {footerView}
      </KeyboardAvoidingView>
    );
  }
  return (
    <View testID={testID} style={rootStyle}>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        // The extra space keeps the message under a focused field in view.
        bottomOffset={footerHeight + SPACING.xxxl}
        keyboardShouldPersistTaps="handled"
        style={bodyStyle}
        contentContainerStyle={[styles.scrollContent, { paddingBottom: bodyBottomPadding }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footerView && (
        <KeyboardStickyView offset={{ opened: bottomInset + tabBarHeight }} style={styles.passThrough}>
          {footerView}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
  footer: { gap: SPACING.xs, paddingHorizontal: GUTTER, paddingTop: SPACING.md, pointerEvents: 'box-none' },
  bar: { borderTopWidth: SIZES.border },
  fade: { ...StyleSheet.absoluteFill, top: -SPACING.lg, pointerEvents: 'none' },
  passThrough: { pointerEvents: 'box-none' },
});
