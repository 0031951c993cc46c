import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveIconName } from '../../constants/icons';
import { useAppState } from '../../hooks/useStore';
import { AddRow } from '../AddRow';
import { getCategoryAppearance } from '../categories/categoryAppearance';
import { CategoryFormSheet } from '../categories/CategoryFormSheet';
import { IconTile } from '../IconTile';
import { OptionRow } from '../OptionRow';
import { RowGroup } from '../RowGroup';
import { SheetRow } from './SheetRow';
import { useEditorField } from './useEditorForm';

const TILE_SIZE = 32;

interface OptionsProps {
  selectedId: string | null;
  onSelect: (categoryId: string | null) => void;
}

function CategoryOptions({ selectedId, onSelect }: OptionsProps): ReactElement {
  const { t } = useTranslation();
  const categories = useAppState((state) => state.data.categories);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <RowGroup>
        {[...categories, undefined].map((category) => {
          const categoryId = category?.id ?? null;
          const { name, icon, color } = getCategoryAppearance(category, t);
          return (
            <OptionRow
              key={categoryId}
              label={name}
              leading={<IconTile icon={icon} color={color} size={TILE_SIZE} />}
              selected={categoryId === selectedId}
              onPress={() => onSelect(categoryId)}
            />
          );
        })}
      </RowGroup>
      <AddRow label={t('categories.create')} onPress={() => setIsCreating(true)} />
      <CategoryFormSheet visible={isCreating} onClose={() => setIsCreating(false)} onSaved={onSelect} />
    </>
  );
}

export function CategoryRow(): ReactElement {
  const { t } = useTranslation();
  const { value: categoryId, onChange } = useEditorField('categoryId').field;
  const category = useAppState(({ data }) => data.categories.find(({ id }) => id === categoryId));
  return (
    <SheetRow
      isSingleChoice
      label={t('editor.fields.category')}
      icon={category ? resolveIconName(category.icon) : 'shape'}
      value={category?.name}
      placeholder={t('categories.uncategorized')}
      renderContent={(closeSheet) => (
        <CategoryOptions
          selectedId={categoryId}
          onSelect={(id) => {
            onChange(id);
            closeSheet();
          }}
        />
      )}
    />
  );
}
