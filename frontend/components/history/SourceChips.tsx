import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listCategoryReminders } from '../../domain/categories/summarizeCategory';
import { useCategorizedData } from '../../hooks/useCategorizedData';
import { getCategoryAppearance } from '../categories/categoryAppearance';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import type { HistorySource } from './useHistoryQuery';

interface Props {
  source: HistorySource;
  onChange: (source: HistorySource) => void;
}

export function SourceChips({ source, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const data = useCategorizedData();

  if (source.type === 'reminder') {
    const label = data.reminders[source.reminderId]?.title ?? t('detail.deleted.title');
    return (
      <ChipRow>
        <Chip icon="bell-outline" label={label} onRemove={() => onChange({ type: 'all' })} />
      </ChipRow>
    );
  }

  const hasUncategorized = listCategoryReminders(data, null).length > 0;
  const categories = hasUncategorized ? [...data.categories, undefined] : data.categories;
  return (
    <ChipRow scrollable>
      <Chip
        label={t('history.allCategories')}
        selected={source.type === 'all'}
        onPress={() => onChange({ type: 'all' })}
      />
      {categories.map((category) => {
        const categoryId = category?.id ?? null;
        const { name, icon } = getCategoryAppearance(category, t);
        return (
          <Chip
            key={categoryId}
            label={name}
            icon={icon}
            selected={source.type === 'category' && source.categoryId === categoryId}
            onPress={() => onChange({ type: 'category', categoryId })}
          />
        );
      })}
    </ChipRow>
  );
}
