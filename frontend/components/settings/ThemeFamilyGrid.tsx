import type { ReactElement } from 'react';

import { isPremiumFamily } from '../../domain/premium/entitlement';
import { THEME_FAMILIES, type ThemeFamily } from '../../domain/records/settings';
import { TileGrid } from '../TileGrid';
import { ThemeTile } from './ThemeTile';
import { useThemeChoice } from './useThemeChoice';

interface Props {
  tier: 'free' | 'premium';
  /** When set, the tiles are locked and a press calls it instead of changing the theme. */
  onLockedPress?: (family: ThemeFamily) => void;
}

export function ThemeFamilyGrid({ tier, onLockedPress }: Props): ReactElement {
  const { displayedFamily, selectFamily } = useThemeChoice();
  const families = THEME_FAMILIES.filter((family) => isPremiumFamily(family) === (tier === 'premium'));
  return (
    <TileGrid>
      {families.map((family) => (
        <ThemeTile
          key={family}
          family={family}
          selected={family === displayedFamily}
          locked={onLockedPress !== undefined}
          onPress={() => (onLockedPress ?? selectFamily)(family)}
        />
      ))}
    </TileGrid>
  );
}
