import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS, RADIUS, SIZES, SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

// iOS has no trait for the roles `tablist` and `tab`. VoiceOver announces the buttons of a `tabbar` as tabs.
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The `tabBar` of a bottom tab navigator. It reads each screen's `title` and `tabBarIcon` options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const transitionDuration = useReducedMotion() ? 0 : DURATIONS.normal;
  return (
    <View
      accessibilityRole={BAR_ROLE}
      collapsable={false}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.outlineVariant,
          paddingBottom: Math.max(insets.bottom, SPACING.sm),
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const focused = index === state.index;
        const selectTab = (): void => {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        };
        return (
          <PressableScale
            key={route.key}
            role={TAB_ROLE}
            aria-selected={focused}
            aria-label={title}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={styles.icon}>
              <Animated.View
                style={[
                  styles.indicator,
                  {
                    backgroundColor: colors.primaryContainer,
                    opacity: focused ? 1 : 0,
                    transform: [{ scaleX: focused ? 1 : 0.5 }],
                    transitionProperty: ['opacity', 'transform'],
                    transitionDuration,
                  },
                ]}
              />
              {tabBarIcon?.({
                focused,
                size: 24,
                color: focused ? colors.onPrimaryContainer : colors.onSurfaceVariant,
              })}
            </View>
            <AppText
              variant="caption"
              weight={focused ? 'bold' : 'medium'}
              color={focused ? 'onSurface' : 'onSurfaceVariant'}
              maxScale={1.2}
              numberOfLines={1}
            >
              {title}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: SIZES.border },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  icon: { width: 60, height: 32, alignItems: 'center', justifyContent: 'center' },
  indicator: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.pill },
});
