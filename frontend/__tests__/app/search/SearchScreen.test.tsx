import { fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../../app/navigation/navigationRef';
import { pressControl, renderWithReminders } from '../../support/reminderScreens';

async function searchFromRadar(query: string) {
  const app = await renderWithReminders([{ title: 'Dentiste', notes: 'Deuxième étage' }, { title: 'Loyer' }]);
  await pressControl(app, 'Search');
  await app.act(() => fireEvent.changeText(screen.getByRole('searchbox'), query));
  return app;
}

test('a match in the notes is highlighted in a snippet, and opens its reminder', async () => {
  const app = await searchFromRadar('ETAGE');
  expect(screen.getByTestId('search-match')).toHaveTextContent('étage');

  await pressControl(app, 'Dentiste, Today 09:00, Notes: Deuxième étage');

  expect(navigationRef.getCurrentRoute()?.name).toBe('ReminderDetail');
});

test('a query without results can become a reminder, which the search then finds', async () => {
  const app = await searchFromRadar('Piano lesson');

  await pressControl(app, 'Create this reminder');
  await pressControl(app, 'Save');

  expect(screen.getByTestId('search-result')).toHaveAccessibleName(/^Piano lesson/);
});
