import { MAX_CHECKLIST_ITEM_COUNT } from '../../constants/limits';
import type { ChecklistItem } from '../records/checklist';

// Every rule keeps the identity of the items that it does not change, so that memoised rows do not render again.

/** Computes the next items from the current ones. An Undo is one too, so it keeps the changes made in between. */
export type ChecklistUpdate = (items: ChecklistItem[]) => ChecklistItem[];

export interface ChecklistProgress {
  doneCount: number;
  totalCount: number;
  /** 0 to 1; 0 for an empty checklist. */
  ratio: number;
  /** False for an empty checklist. */
  isComplete: boolean;
}

export function getProgress(items: readonly ChecklistItem[]): ChecklistProgress {
  const doneCount = items.filter(({ done }) => done).length;
  const totalCount = items.length;
  const ratio = totalCount === 0 ? 0 : doneCount / totalCount;
  return { doneCount, totalCount, ratio, isComplete: ratio === 1 };
}

/** Returns the index of the first unchecked item, or -1. */
export function findNextIndex(items: readonly ChecklistItem[]): number {
  return items.findIndex(({ done }) => !done);
}

export function countFreeSlots(items: readonly ChecklistItem[]): number {
  return MAX_CHECKLIST_ITEM_COUNT - items.length;
}

export function toggleItem(items: ChecklistItem[], itemId: string): ChecklistItem[] {
  return items.map((item) => (item.id === itemId ? { ...item, done: !item.done } : item));
}

export function setItemsDone(items: ChecklistItem[], itemIds: readonly string[], done: boolean): ChecklistItem[] {
  const idSet = new Set(itemIds);
  return items.map((item) => (idSet.has(item.id) && item.done !== done ? { ...item, done } : item));
}

export function listCheckedIds(items: readonly ChecklistItem[]): string[] {
  return items.filter(({ done }) => done).map(({ id }) => id);
}

export function renameItem(items: ChecklistItem[], itemId: string, text: string): ChecklistItem[] {
  return items.map((item) => (item.id === itemId ? { ...item, text } : item));
}

/** `toIndex` is the item's index in the result, clamped to the checklist. */
export function moveItem(items: ChecklistItem[], itemId: string, toIndex: number): ChecklistItem[] {
  const movedItem = items.find(({ id }) => id === itemId);
  if (!movedItem) return items;
  const result = items.filter((item) => item !== movedItem);
  result.splice(Math.max(0, toIndex), 0, movedItem);
  return result;
}

export function removeItems(items: ChecklistItem[], itemIds: readonly string[]): ChecklistItem[] {
  const idSet = new Set(itemIds);
  return items.filter(({ id }) => !idSet.has(id));
}

/**
 * Undoes `removeItems(previousItems, itemIds)`: puts each item back at its former index. Returns null when the result
 * would exceed `MAX_CHECKLIST_ITEM_COUNT`.
 */
export function restoreItems(
  items: ChecklistItem[],
  previousItems: readonly ChecklistItem[],
  itemIds: readonly string[],
): ChecklistItem[] | null {
  const missingIds = new Set(itemIds);
  items.forEach(({ id }) => missingIds.delete(id));
  if (missingIds.size > countFreeSlots(items)) return null;
  const result = [...items];
  previousItems.forEach((item, index) => {
    if (missingIds.has(item.id)) result.splice(index, 0, item);
  });
  return result;
}

/** Returns unchecked copies with new IDs. An AI suggestion keeps its mark; a link to a reminder is not copied. */
export function copyItems(items: readonly ChecklistItem[], createId: () => string): ChecklistItem[] {
  return items.map(({ text, fromAi }) => ({ id: createId(), text, done: false, ...(fromAi && { fromAi }) }));
}
