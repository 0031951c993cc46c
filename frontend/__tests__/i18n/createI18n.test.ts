import { createI18n } from '../../i18n/createI18n';
import { resolveLanguage } from '../../i18n/languages';

test('a new instance translates synchronously', () => {
  expect(createI18n('es').t('common.actions.save')).toBe('Guardar');
});

test('interpolated text is not escaped', () => {
  expect(createI18n('en').t('common.controls.remove', { label: 'Tom & <Jo>' })).toBe('Remove Tom & <Jo>');
});

test('French treats zero as singular on an engine without Intl.PluralRules', () => {
  const nativeDescriptor = Object.getOwnPropertyDescriptor(Intl, 'PluralRules')!;
  Reflect.deleteProperty(Intl, 'PluralRules');
  let text;

  jest.isolateModules(() => {
    text = jest.requireActual('../../i18n/createI18n').createI18n('fr').t('common.duration.day', { count: 0 });
  });
  Object.defineProperty(Intl, 'PluralRules', nativeDescriptor);

  expect(text).toBe('0 jour');
});

test.each([
  [['fr', 'en'], 'fr'],
  [['de', 'es'], 'es'],
  [['de'], 'en'],
  [[], 'en'],
])('resolveLanguage(%j) is %s', (languageCodes, expected) => {
  expect(resolveLanguage(languageCodes)).toBe(expected);
});
