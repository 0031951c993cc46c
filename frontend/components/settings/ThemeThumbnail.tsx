import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTES } from '../../constants/palettes';
import { RADIUS, SIZES } from '../../constants/tokens';
import type { ThemeId } from '../../domain/records/settings';

interface Props {
  themeId: ThemeId;
}

/** A decorative miniature of Radar in the colours of `themeId`. It fills its share of a row. */
export function ThemeThumbnail({ themeId }: Props): ReactElement {
  const palette = PALETTES[themeId];
  return (
    <View style={[styles.screen, { backgroundColor: palette.background, borderColor: palette.outlineVariant }]}>
      <View style={[styles.title, { backgroundColor: palette.onSurface }]} />
      <LinearGradient colors={[palette.heroStart, palette.heroEnd]} style={styles.hero}>
        <View style={[styles.heroText, { backgroundColor: palette.onHero }]} />
        <View style={[styles.heroButton, { backgroundColor: palette.accent }]} />
      </LinearGradient>
      {[palette.primary, palette.primaryContainer].map((iconColor) => (
        <View key={iconColor} style={[styles.row, { backgroundColor: palette.surface }]}>
          <View style={[styles.rowIcon, { backgroundColor: iconColor }]} />
          <View style={[styles.rowText, { backgroundColor: palette.outline }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: 4, padding: 6, borderRadius: RADIUS.md, borderWidth: SIZES.border },
  title: { width: '45%', height: 5, marginVertical: 2, borderRadius: RADIUS.pill },
  hero: { height: 36, justifyContent: 'space-between', padding: 6, borderRadius: RADIUS.sm },
  heroText: { width: '65%', height: 5, borderRadius: RADIUS.pill },
  heroButton: { width: '45%', height: 9, borderRadius: RADIUS.pill },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 4, borderRadius: 5 },
  rowIcon: { width: 10, height: 10, borderRadius: 3 },
  rowText: { width: '50%', height: 3, borderRadius: RADIUS.pill },
});
