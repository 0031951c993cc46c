import { deleteCategory, saveCategory } from '../../store/categoryActions';
import { deleteReminders, undoDeletion } from '../../store/deletionActions';
import { launchTestStore } from '../support/launchTestStore';

const PETS = { name: 'Pets', color: 'green', icon: 'paw' } as const;

describe('deleting a category', () => {
  async function launchWithCategory() {
    const app = await launchTestStore();
    const categoryId = saveCategory(app.store, PETS)!;
    return { app, categoryId, reminderId: app.addReminder({ categoryId }) };
  }

  test('keeps its reminders and their alerts, uncategorised', async () => {
    const { app, categoryId, reminderId } = await launchWithCategory();

    deleteCategory(app.store, categoryId);
    await app.restart();

    expect(app.getReminder(reminderId).categoryId).toBeUndefined();
    expect(await app.listPendingTimes()).toEqual(['09:00']);
  });

  test('also uncategorises a reminder that Undo brings back', async () => {
    const { app, categoryId, reminderId } = await launchWithCategory();
    deleteReminders(app.store, [reminderId]);

    deleteCategory(app.store, categoryId);
    undoDeletion(app.store);

    expect(app.getReminder(reminderId).categoryId).toBeUndefined();
  });

  test('leaves the reminders of another category as they are', async () => {
    const { app, reminderId } = await launchWithCategory();
    const reminder = app.getReminder(reminderId);

    deleteCategory(app.store, saveCategory(app.store, { ...PETS, name: 'Garden' })!);

    expect(app.getReminder(reminderId)).toBe(reminder);
  });
});
