export type ThemeFamily = 'green' | 'pink' | 'blue' | 'lavender' | 'peach';
export type ThemeMode = 'light' | 'dark';
export type ThemeId = `${ThemeFamily}-${ThemeMode}`;

export interface Palette {
  background: string;
  surface: string;
  surfaceVariant: string;
  outlineVariant: string;
  outline: string;
  onSurface: string;
  onSurfaceVariant: string;
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  onPrimaryContainer: string;
  heroStart: string;
  heroEnd: string;
  onHero: string;
  accent: string;
  onAccent: string;
  error: string;
  errorContainer: string;
  success: string;
  successContainer: string;
}

const LIGHT_STATUS_COLORS = {
  error: '#9E3E0E',
  errorContainer: '#FEEADD',
  success: '#1B6C3A',
  successContainer: '#DAF5E0',
};

const DARK_STATUS_COLORS = {
  error: '#F8B287',
  errorContainer: '#482A1D',
  success: '#86DB9D',
  successContainer: '#1E3A26',
};

export const PALETTES: Record<ThemeId, Palette> = {
  'green-light': {
    ...LIGHT_STATUS_COLORS,
    background: '#F9F5EE',
    surface: '#FFFFFF',
    surfaceVariant: '#F1ECE3',
    outlineVariant: '#E3DFD7',
    outline: '#75847E',
    onSurface: '#102D23',
    onSurfaceVariant: '#50625B',
    primary: '#1E6D54',
    onPrimary: '#FFFFFF',
    primaryContainer: '#D6F1E5',
    onPrimaryContainer: '#004C38',
    heroStart: '#26735A',
    heroEnd: '#013F34',
    onHero: '#FFFFFF',
    accent: '#F4B854',
    onAccent: '#331F05',
  },
  'green-dark': {
    ...DARK_STATUS_COLORS,
    background: '#0D1511',
    surface: '#17221E',
    surfaceVariant: '#222F29',
    outlineVariant: '#2D3A35',
    outline: '#75847E',
    onSurface: '#EBF2EF',
    onSurfaceVariant: '#A6B5AF',
    primary: '#8FD5BA',
    onPrimary: '#032017',
    primaryContainer: '#1E3E32',
    onPrimaryContainer: '#BEE9D8',
    heroStart: '#1F634D',
    heroEnd: '#05362D',
    onHero: '#FFFFFF',
    accent: '#F4B854',
    onAccent: '#331F05',
  },
  'pink-light': {
    ...LIGHT_STATUS_COLORS,
    background: '#FDF3F3',
    surface: '#FFFFFF',
    surfaceVariant: '#F6EAE9',
    outlineVariant: '#E8DDDC',
    outline: '#8B7B80',
    onSurface: '#361E27',
    onSurfaceVariant: '#6A585E',
    primary: '#A83369',
    onPrimary: '#FFFFFF',
    primaryContainer: '#FFE0EA',
    onPrimaryContainer: '#6B1F42',
    heroStart: '#BC3E78',
    heroEnd: '#8A204A',
    onHero: '#FFFFFF',
    accent: '#F4B854',
    onAccent: '#331F05',
  },
  'pink-dark': {
    ...DARK_STATUS_COLORS,
    background: '#181013',
    surface: '#261C1F',
    surfaceVariant: '#34272C',
    outlineVariant: '#403337',
    outline: '#8B7B80',
    onSurface: '#F5EEF0',
    onSurfaceVariant: '#BCACB1',
    primary: '#FFA5C6',
    onPrimary: '#29121B',
    primaryContainer: '#512738',
    onPrimaryContainer: '#FFCFDF',
    heroStart: '#A83B6C',
    heroEnd: '#6D1D3B',
    onHero: '#FFFFFF',
    accent: '#F4B854',
    onAccent: '#331F05',
  },
  'blue-light': {
    ...LIGHT_STATUS_COLORS,
    background: '#F1F7FC',
    surface: '#FFFFFF',
    surfaceVariant: '#E7EEF4',
    outlineVariant: '#D9E1E7',
    outline: '#77828C',
    onSurface: '#152839',
    onSurfaceVariant: '#525F6B',
    primary: '#2F628A',
    onPrimary: '#FFFFFF',
    primaryContainer: '#D8ECFE',
    onPrimaryContainer: '#164365',
    heroStart: '#C6E1FF',
    heroEnd: '#90C9F0',
    onHero: '#092438',
    accent: '#124062',
    onAccent: '#FFFFFF',
  },
  'blue-dark': {
    ...DARK_STATUS_COLORS,
    background: '#0E1319',
    surface: '#182027',
    surfaceVariant: '#232D35',
    outlineVariant: '#2E3840',
    outline: '#77828C',
    onSurface: '#ECF1F5',
    onSurfaceVariant: '#A7B3BD',
    primary: '#98CAF6',
    onPrimary: '#091C2C',
    primaryContainer: '#22394C',
    onPrimaryContainer: '#C3E2FE',
    heroStart: '#BBD7F7',
    heroEnd: '#83BCE2',
    onHero: '#092438',
    accent: '#124062',
    onAccent: '#FFFFFF',
  },
  'lavender-light': {
    ...LIGHT_STATUS_COLORS,
    background: '#F7F4FC',
    surface: '#FFFFFF',
    surfaceVariant: '#EEEBF4',
    outlineVariant: '#E1DEE7',
    outline: '#817E8B',
    onSurface: '#282238',
    onSurfaceVariant: '#5F5B6A',
    primary: '#635092',
    onPrimary: '#FFFFFF',
    primaryContainer: '#EBE5FF',
    onPrimaryContainer: '#45336B',
    heroStart: '#E5D6FF',
    heroEnd: '#C0B6FD',
    onHero: '#241C37',
    accent: '#423068',
    onAccent: '#FFFFFF',
  },
  'lavender-dark': {
    ...DARK_STATUS_COLORS,
    background: '#131118',
    surface: '#201E27',
    surfaceVariant: '#2C2934',
    outlineVariant: '#373540',
    outline: '#817E8B',
    onSurface: '#F0EFF5',
    onSurfaceVariant: '#B2AFBD',
    primary: '#C9B7FE',
    onPrimary: '#1C162B',
    primaryContainer: '#393150',
    onPrimaryContainer: '#E1D7FF',
    heroStart: '#DCCBF9',
    heroEnd: '#B3AAF0',
    onHero: '#241C37',
    accent: '#423068',
    onAccent: '#FFFFFF',
  },
  'peach-light': {
    ...LIGHT_STATUS_COLORS,
    background: '#FEF4ED',
    surface: '#FFFFFF',
    surfaceVariant: '#F7EAE2',
    outlineVariant: '#E6DED8',
    outline: '#8B7D77',
    onSurface: '#372017',
    onSurfaceVariant: '#6A5953',
    primary: '#A54329',
    onPrimary: '#FFFFFF',
    primaryContainer: '#FFE3D8',
    onPrimaryContainer: '#6B2808',
    heroStart: '#FFD3BE',
    heroEnd: '#FFA790',
    onHero: '#35190D',
    accent: '#682505',
    onAccent: '#FFFFFF',
  },
  'peach-dark': {
    ...DARK_STATUS_COLORS,
    background: '#18110E',
    surface: '#271D19',
    surfaceVariant: '#342824',
    outlineVariant: '#40332F',
    outline: '#8B7D77',
    onSurface: '#F5EEEC',
    onSurfaceVariant: '#BDADA7',
    primary: '#FFAD8D',
    onPrimary: '#2A140B',
    primaryContainer: '#502B1D',
    onPrimaryContainer: '#FFD3C2',
    heroStart: '#FCC7AC',
    heroEnd: '#F19B83',
    onHero: '#35190D',
    accent: '#682505',
    onAccent: '#FFFFFF',
  },
};

export const CATEGORY_PALETTE = {
  teal: { light: '#0B6E75', dark: '#7ED4DA' },
  amber: { light: '#8A5A00', dark: '#F2C063' },
  indigo: { light: '#3D5FB0', dark: '#A9C1FF' },
  purple: { light: '#8347A8', dark: '#D9B0F5' },
  rust: { light: '#A3412B', dark: '#FFB09A' },
  magenta: { light: '#A8336B', dark: '#FFA9CC' },
  green: { light: '#2F6F2A', dark: '#9CD894' },
  slate: { light: '#52606D', dark: '#BCC8D4' },
} satisfies Record<string, Record<ThemeMode, string>>;

export type CategoryColorKey = keyof typeof CATEGORY_PALETTE;
