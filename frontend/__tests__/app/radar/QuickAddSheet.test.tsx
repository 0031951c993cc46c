import { screen } from '@testing-library/react-native';

import { parsePhrase } from '../../../domain/quickAdd/parsePhrase';
import { LANGUAGES } from '../../../domain/records/settings';
import { getTranslator } from '../../../i18n/getTranslator';
import { typePhrase, typeText } from '../../support/editorScreens';
import { pressControl } from '../../support/reminderScreens';
import { renderApp } from '../../support/renderApp';

function listHighlights(): string[] {
  return screen
    .queryAllByTestId('phrase-highlight', { includeHiddenElements: true })
    .map(({ props }) => props.children);
}

test('a removed chip returns its words to the title, also after a later edit', async () => {
  const app = await renderApp();
  await typePhrase(app, 'watch Friday at 20:00');
  expect(listHighlights()).toEqual(['Friday', 'at 20:00']);

  await pressControl(app, 'Remove Friday');
  await typeText(app, 'What and when', 'rewatch Friday at 20:00');

  expect(listHighlights()).toEqual(['at 20:00']);
  expect(screen.getByText('rewatch Friday')).toBeOnTheScreen();
});

test('the phrase survives closing the sheet', async () => {
  const app = await renderApp();
  await typePhrase(app, 'dentist tomorrow');

  await pressControl(app, 'Close panel');
  await pressControl(app, /^Quick add/);

  expect(screen.getByLabelText('What and when')).toHaveDisplayValue('dentist tomorrow');
});

test('a phrase over the limit is kept whole and cannot be reviewed', async () => {
  const app = await renderApp();

  await typePhrase(app, 'a'.repeat(301));

  expect(screen.getByText(/^301 characters, and the limit is 300/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
});

test.each(LANGUAGES)('the example phrases in %s give the schedules that they show', (language) => {
  const t = getTranslator(language);
  const parseExample = (key: 'appointment' | 'bill' | 'routine') =>
    parsePhrase(t(`quickAdd.examples.${key}`), { language, locale: language, now: '2027-03-10T12:05' });

  expect(parseExample('appointment')).toMatchObject({ startDate: '2027-05-14', times: ['09:30'] });
  expect(parseExample('bill')).toMatchObject({ startDate: '2027-04-01', recurrence: 'monthly' });
  expect(parseExample('routine')).toMatchObject({ recurrence: 'daily', times: ['08:00', '19:00'] });
});
