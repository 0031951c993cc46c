import assert from 'node:assert/strict';

import { chooseOption, openTab, searchFor } from '../support/browseSteps';
import type { AppDriver } from '../support/openApp';
import { pressButton } from '../support/pressSteps';
import { testFlow } from '../support/testFlow';

async function swipeMonthLeft(app: AppDriver): Promise<void> {
  const { x, y, width, height } = (await app.page.getByTestId('month-grid').boundingBox())!;
  await app.page.mouse.move(x + width - 20, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 20, y + height / 2, { steps: 8 });
  await app.page.mouse.up();
  await app.waitUntilSettled();
}

testFlow('a reminder created in the Calendar is found in Categories, Search and History', {}, async (app) => {
  await openTab(app, 'calendar');
  await swipeMonthLeft(app);
  await chooseOption(app, '14 April');
  await pressButton(app, /^New reminder on/);
  await app.page.getByRole('textbox', { name: 'Title' }).fill('Vétérinaire');
  await pressButton(app, 'Save');
  await app.page.getByRole('radio', { name: '14 April, 1 reminder' }).waitFor();
  await chooseOption(app, 'Vétérinaire', 'checkbox');

  await openTab(app, 'categories');
  await pressButton(app, /^Uncategorised, 1/);
  await app.page.getByRole('button', { name: /^Vétérinaire.*Finished/ }).waitFor();

  await searchFor(app, 'VETE');
  assert.equal(await app.page.getByTestId('search-match').textContent(), 'Vété');

  await app.navigate('History');
  await app.page.getByTestId('history-row').click();
  await chooseOption(app, 'Skipped');
  await app.page.getByRole('checkbox', { name: '1, Skipped' }).waitFor();
});

testFlow('two dates limit History to the days between them', { sampleData: true }, async (app) => {
  await app.navigate('History');
  await chooseOption(app, 'Custom');
  await pressButton(app, /^To,/);
  await app.page.getByTestId('react-native-paper-dates-day-2027-2-2').click();
  await app.waitUntilSettled();
  await pressButton(app, 'Show this period');

  await app.page.getByRole('button', { name: '9 Feb – 2 Mar' }).waitFor();
  // FlashList recycles its cells, so the document order of the headings is not their displayed order.
  const headings = await app.page.getByTestId('history-list').getByRole('heading').allInnerTexts();
  assert.ok(headings.includes('Tuesday, 2 March'));
  assert.ok(!headings.includes('Wednesday, 3 March'));
});

testFlow('scrolling History loads older pages down to the first row', { sampleData: true }, async (app) => {
  await app.navigate('History');
  await chooseOption(app, 'Custom');
  await pressButton(app, 'All time');

  const oldestDay = app.page.getByRole('heading', { name: '30 January' });
  await app.page.getByTestId('history-list').hover();
  for (let scrollCount = 0; scrollCount < 30 && !(await oldestDay.isVisible()); scrollCount++) {
    await app.page.mouse.wheel(0, 800);
    await app.waitUntilSettled();
  }

  assert.ok(await oldestDay.isVisible());
});
