import { useShallow } from 'zustand/react/shallow';

import { resolveIconName, type IconName } from '../constants/icons';
import type { CategoryColor } from '../domain/records/category';
import type { ReminderType } from '../domain/records/reminder';
import { useAppState } from './useStore';

const TYPE_ICONS: Record<ReminderType, IconName> = {
  standard: 'bell',
  health: 'pill',
  renewal: 'autorenew',
  purchase: 'shield-check',
};

export interface ReminderIcon {
  icon: IconName;
  color: CategoryColor | undefined;
}

/** Returns the icon and colour of the reminder's category, or the icon of its type when it has none. */
export function useReminderIcon(reminderId: string): ReminderIcon {
  return useAppState(
    useShallow(({ data }): ReminderIcon => {
      const reminder = data.reminders[reminderId];
      const category = data.categories.find(({ id }) => id === reminder?.categoryId);
      return category
        ? { icon: resolveIconName(category.icon), color: category.color }
        : { icon: TYPE_ICONS[reminder?.type ?? 'standard'], color: undefined };
    }),
  );
}
