import { createDefaultCategories } from '../domain/categories/defaultCategories';
import type { Settings } from '../domain/records/settings';
import type { AppStore } from './AppStore';
import { commit } from './commit';
import { getLocalization } from './localization';

export function updateSettings(store: AppStore, fields: Partial<Settings>): boolean {
  return commit(store, ({ data }) => ({ data: { settings: { ...data.settings, ...fields } } }));
}

/** Also creates the default categories, in the language that the user has chosen. */
export function completeOnboarding(store: AppStore): boolean {
  return commit(store, (state) => {
    const { t } = getLocalization(state);
    const defaultCategories = createDefaultCategories(
      (name) => t(`app.defaultCategories.${name}`),
      () => store.services.device.createUuid(),
    );
    const { settings, categories } = state.data;
    return {
      data: {
        settings: { ...settings, hasCompletedOnboarding: true },
        categories: categories.length > 0 ? categories : defaultCategories,
      },
    };
  });
}
