import { fireEvent, screen, within } from '@testing-library/react-native';

import { typeText } from '../support/editorScreens';
import { pressControl } from '../support/reminderScreens';
import { renderApp, type RenderedApp } from '../support/renderApp';

async function fillBill(app: RenderedApp, name: string, amount: string, period: string) {
  // The header and the body both have this button.
  await app.act(() => fireEvent.press(screen.getAllByRole('button', { name: 'Add a bill' })[0]!));
  await typeText(app, 'Name', name);
  await typeText(app, 'Amount', amount);
  await pressControl(app, period, 'radio');
}

test('totals are per currency, and the remainder is in the currency of the income', async () => {
  const app = await renderApp({ premium: true, locale: { regionCode: 'US', currencyCode: 'EUR' } });
  await app.navigate('Expenses');

  await fillBill(app, 'Insurance', '120', 'Year');
  await pressControl(app, 'Save');
  await fillBill(app, 'Internet', '50', 'Month');
  await pressControl(app, 'Save');
  await fillBill(app, 'Storage', '30', 'Month');
  await pressControl(app, 'Currency: EUR, Euro');
  await pressControl(app, 'US Dollar, USD', 'radio');
  await pressControl(app, 'Save');
  await pressControl(app, 'Add my income');
  await typeText(app, 'Income per month', '2000');
  await pressControl(app, 'Save');

  const euroTotals = within(screen.getByTestId('expense-totals'));
  expect(euroTotals.getByText('€60.00')).toBeOnTheScreen();
  expect(euroTotals.getByText('Left €1,940.00')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Per month, in USD,.*, \$30\.00$/s)).toBeOnTheScreen();
});
