import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp, type RenderedApp } from '../support/renderApp';

async function pressButton(app: RenderedApp, name: string | RegExp) {
  await app.act(() => fireEvent.press(screen.getAllByRole('button', { name })[0]!));
}

async function fillBill(app: RenderedApp, name: string, amount: string, period: string) {
  await pressButton(app, 'Add a bill');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.changeText(screen.getByLabelText('Amount'), amount);
  await app.act(() => fireEvent.press(screen.getByRole('radio', { name: period })));
}

test('check 6: totals are per currency, and the remainder is in the currency of the income', async () => {
  const app = await renderApp({ premium: true, locale: { regionCode: 'US', currencyCode: 'EUR' } });
  await app.navigate('Expenses');

  await fillBill(app, 'Insurance', '120', 'Year');
  await pressButton(app, 'Save');
  await fillBill(app, 'Internet', '50', 'Month');
  await pressButton(app, 'Save');
  await fillBill(app, 'Storage', '30', 'Month');
  await pressButton(app, 'Currency: EUR, Euro');
  await app.act(() => fireEvent.press(screen.getByRole('radio', { name: 'US Dollar, USD' })));
  await pressButton(app, 'Save');
  await pressButton(app, 'Add my income');
  fireEvent.changeText(screen.getByLabelText('Income per month'), '2000');
  await pressButton(app, 'Save');

  const euroTotals = within(screen.getByTestId('expense-totals'));
  expect(euroTotals.getByText('€60.00')).toBeOnTheScreen();
  expect(euroTotals.getByText('Left €1,940.00')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Per month, in USD,.*, \$30\.00$/s)).toBeOnTheScreen();
});
