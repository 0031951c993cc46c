import { deleteList, saveList } from '../../store/listActions';
import { deleteAllRecords } from '../../store/restoreActions';
import { cacheTripSuggestions } from '../../store/tripSuggestionActions';
import { createTestId } from '../support/builders';
import { launchTestStore, type TestStore } from '../support/launchTestStore';
import { exportText, restoreText } from '../support/storedRecords';

const SUGGESTIONS = [{ text: 'Jumper', reason: 'Evenings are often cool.' }];
const FIRST_TRIP_ID = createTestId();
const SECOND_TRIP_ID = createTestId();

let app: TestStore;

beforeEach(async () => {
  app = await launchTestStore();
  for (const id of [FIRST_TRIP_ID, SECOND_TRIP_ID]) {
    saveList(app.store, 'trips', {
      id,
      destination: 'Lisbon',
      startDate: '2027-03-22',
      endDate: '2027-03-27',
      items: [],
    });
    cacheTripSuggestions(app.store, id, SUGGESTIONS);
  }
});

test('suggestions are neither stored nor exported', async () => {
  const backupText = await exportText(app);

  expect(backupText).not.toContain('Jumper');
  expect(JSON.stringify(app.services.storage.getEntries())).not.toContain('Jumper');
});

test('deleting a trip discards only its own suggestions', () => {
  deleteList(app.store, 'trips', FIRST_TRIP_ID);

  expect(app.store.getState().tripSuggestions).toEqual({ [SECOND_TRIP_ID]: SUGGESTIONS });
});

test('a restore discards all suggestions, also of a trip that the backup has', async () => {
  await restoreText(app, await exportText(app));

  expect(app.store.getState().tripSuggestions).toEqual({});
});

test('deleting all data discards all suggestions', async () => {
  await deleteAllRecords(app.store);

  expect(app.store.getState().tripSuggestions).toEqual({});
});
