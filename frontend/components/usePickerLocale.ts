import { en, es, fr, registerTranslation } from 'react-native-paper-dates';

import { useFormat } from '../hooks/useFormat';

const PICKER_TRANSLATIONS = { en, es, fr };

/** Returns the `locale` prop of a react-native-paper-dates component. */
export function usePickerLocale(): string {
  const { language, localeTag } = useFormat();
  // The library looks its texts up by the exact tag, region included. Registering is an idempotent assignment.
  registerTranslation(localeTag, PICKER_TRANSLATIONS[language]);
  return localeTag;
}
