import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { resolveIconName } from '../../constants/icons';
import { MAX_CATEGORY_NAME_LENGTH } from '../../constants/limits';
import {
  createCategoryFormSchema,
  findLeastUsedColor,
  type CategoryFields,
} from '../../domain/categories/categoryRules';
import type { Category } from '../../domain/records/category';
import { useAppState, useStore } from '../../hooks/useStore';
import { saveCategory } from '../../store/categoryActions';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { createSchemaResolver } from '../createSchemaResolver';
import { DiscardSheet } from '../DiscardSheet';
import { IconTile } from '../IconTile';
import { TextField } from '../TextField';
import { CategoryColorPicker } from './CategoryColorPicker';
import { CATEGORY_ICONS, CategoryIconPicker } from './CategoryIconPicker';

interface Props {
  visible: boolean;
  /** The category to edit. Without it, the sheet creates one. */
  category?: Category;
  onClose: () => void;
  /** Called after `onClose`. */
  onSaved?: (categoryId: string) => void;
}

function getInitialFields(category: Category | undefined, categories: readonly Category[]): CategoryFields {
  if (!category) return { name: '', color: findLeastUsedColor(categories), icon: CATEGORY_ICONS[0] };
  return { name: category.name, color: category.color, icon: category.icon };
}

export function CategoryFormSheet({ visible, category, onClose, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const categories = useAppState((state) => state.data.categories);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const otherNames = categories.filter(({ id }) => id !== category?.id).map(({ name }) => name);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: createSchemaResolver(createCategoryFormSchema([...otherNames, t('categories.uncategorized')])),
    defaultValues: getInitialFields(category, categories),
  });
  const { isDirty, errors } = formState;
  const { ref: nameRef, value: name, onChange: setName } = useController({ control, name: 'name' }).field;
  const { value: color, onChange: setColor } = useController({ control, name: 'color' }).field;
  const { value: icon, onChange: setIcon } = useController({ control, name: 'icon' }).field;

  useLayoutEffect(() => {
    if (visible) reset(getInitialFields(category, store.getState().data.categories));
  }, [visible, category, store, reset]);

  const submitForm = handleSubmit((fields) => {
    const categoryId = saveCategory(store, fields, category?.id);
    if (categoryId === null) return;
    onClose();
    onSaved?.(categoryId);
  });

  function discardChanges(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  function describeNameError(): string | undefined {
    if (errors.name?.type === 'too_big') return t('categories.form.nameTooLong', { limit: MAX_CATEGORY_NAME_LENGTH });
    if (errors.name?.message === 'duplicateName') return t('categories.form.duplicateName');
    return errors.name && t('categories.form.nameRequired');
  }

  return (
    <>
      <BottomSheet
        testID="category-form"
        visible={visible}
        title={t(category ? 'categories.edit' : 'categories.create')}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        footer={<Button label={t('common.actions.save')} onPress={() => void submitForm()} />}
      >
        <TextField
          prominent
          autoFocus={!category}
          ref={nameRef}
          label={t('categories.form.name')}
          placeholder={t('categories.form.namePlaceholder')}
          value={name}
          error={describeNameError()}
          returnKeyType="done"
          trailing={<IconTile icon={resolveIconName(icon)} color={color} />}
          onChangeText={setName}
        />
        <CategoryColorPicker value={color} onChange={setColor} />
        <CategoryIconPicker value={icon} color={color} onChange={setIcon} />
      </BottomSheet>
      <DiscardSheet
        visible={isConfirmingDiscard}
        onDiscard={discardChanges}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
