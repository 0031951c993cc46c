import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const FALLBACK_ICON: IconName = 'tag';

/** Returns the icon that a record names. A backup file can hold a name that the font lacks, which gets a generic icon. */
export function resolveIconName(storedName: string): IconName {
  return Object.hasOwn(MaterialCommunityIcons.glyphMap, storedName) ? (storedName as IconName) : FALLBACK_ICON;
}
