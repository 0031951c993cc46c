import type { Category } from '../records/category';

const DEFAULT_CATEGORIES = [
  { nameKey: 'health', color: 'teal', icon: 'medication' },
  { nameKey: 'bills', color: 'amber', icon: 'receipt-text' },
  { nameKey: 'home', color: 'indigo', icon: 'home' },
  { nameKey: 'appointments', color: 'purple', icon: 'calendar' },
  { nameKey: 'family', color: 'magenta', icon: 'cake-variant' },
] as const;

type NameKey = (typeof DEFAULT_CATEGORIES)[number]['nameKey'];

export function createDefaultCategories(translate: (nameKey: NameKey) => string, createId: () => string): Category[] {
  return DEFAULT_CATEGORIES.map(({ nameKey, color, icon }) => ({
    id: createId(),
    name: translate(nameKey),
    color,
    icon,
  }));
}
