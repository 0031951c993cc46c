import type { ListCollection } from '../../domain/lists/listRecords';
import type { AppDriver } from './openApp';

/** Opens the first shopping list, trip or procedure. */
export async function openFirstList(app: AppDriver, collection: ListCollection): Promise<void> {
  const id = await app.evaluate(({ store }, name) => store.getState().data[name][0]!.id, collection);
  if (collection === 'shoppingLists') await app.navigate('ShoppingList', { listId: id });
  else if (collection === 'trips') await app.navigate('Trip', { tripId: id });
  else await app.navigate('Procedure', { procedureId: id });
}

/** Presses the first drag handle and moves the pointer vertically, without releasing it. */
export async function dragFirstHandle(app: AppDriver, getTargetY: (startY: number) => number): Promise<void> {
  const box = await app.page.getByTestId('drag-handle').first().boundingBox();
  if (!box) throw new Error('No drag handle is visible');
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await app.page.mouse.move(x, y);
  await app.page.mouse.down();
  await app.page.mouse.move(x, getTargetY(y), { steps: 20 });
}
