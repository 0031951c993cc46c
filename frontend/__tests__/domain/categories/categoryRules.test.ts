import { createCategoryFormSchema, findLeastUsedColor } from '../../../domain/categories/categoryRules';
import { deleteCategory, saveCategory } from '../../../store/categoryActions';
import { deleteReminders, undoDeletion } from '../../../store/deletionActions';
import { buildCategory } from '../../support/builders';
import { launchTestStore } from '../../support/launchTestStore';

const PETS = { name: 'Pets', color: 'green', icon: 'paw' } as const;

describe('the form', () => {
  const schema = createCategoryFormSchema(['Santé', 'Car park']);

  test('collapses the white space of a name', () => {
    expect(schema.parse({ ...PETS, name: '  My \n pets ' }).name).toBe('My pets');
  });

  test.each([
    [{ name: '  ' }, { code: 'too_small' }],
    [{ name: 'x'.repeat(41) }, { code: 'too_big' }],
    [{ name: 'SANTE' }, { message: 'duplicateName' }],
    [{ name: ' car  park' }, { message: 'duplicateName' }],
    [{ icon: '' }, { path: ['icon'] }],
  ])('refuses %j', (fields, expectedIssue) => {
    expect(schema.safeParse({ ...PETS, ...fields }).error?.issues).toMatchObject([expectedIssue]);
  });

  test('suggests the first unused colour', () => {
    expect(findLeastUsedColor([buildCategory({ color: 'teal' }), buildCategory({ color: 'indigo' })])).toBe('amber');
  });
});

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
