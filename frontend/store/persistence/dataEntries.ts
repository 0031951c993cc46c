import { z } from 'zod';

import { storedValuesShape, type AppData, type StoredValues } from '../../domain/records/appData';
import { hasUniqueValues, idSchema } from '../../domain/records/fields';
import { indexById } from '../../domain/records/recordLists';
import { reminderSchema, type RemindersById } from '../../domain/records/reminder';
import { getReminderIdsKey, getReminderKey, getValueKey } from './storageKeys';
import { parseStoredValue, type StorageEntries } from './storedValues';

const VALUE_NAMES = Object.keys(storedValuesShape) as (keyof StoredValues)[];
const reminderIdsSchema = z.array(idSchema);

/** Throws when any value of `generation` is missing or invalid. */
export function readData(generation: string, read: (key: string) => string | null): AppData {
  const readValue = <T>(key: string, schema: z.ZodType<T>): T => parseStoredValue(key, read(key), schema);
  const values = Object.fromEntries(
    VALUE_NAMES.map((name) => [name, readValue<unknown>(getValueKey(generation, name), storedValuesShape[name])]),
  ) as StoredValues;
  const reminderIds = readValue(getReminderIdsKey(generation), reminderIdsSchema);
  const reminders = reminderIds.map((id) => readValue(getReminderKey(generation, id), reminderSchema));
  return { ...values, reminders: indexById(reminders) };
}

function hasItems(record: unknown): record is { items: { id: string }[] } {
  return typeof record === 'object' && record !== null && 'items' in record;
}

/** When a list's item IDs are those of `previous`, its item count and their uniqueness need no second validation. */
function omitUnchangedItems(record: unknown, previous: unknown): unknown {
  if (!hasItems(record) || !hasItems(previous) || record.items.length !== previous.items.length) return record;
  const hasSameIds = record.items.every(({ id }, index) => id === previous.items[index]?.id);
  return hasSameIds
    ? { ...record, items: record.items.filter((item, index) => item !== previous.items[index]) }
    : record;
}

/** Throws for an invalid `value`, so that nothing is stored that the next launch would refuse. */
function validateChangedValue(schema: z.ZodType, value: unknown, previousValue: unknown): void {
  if (!Array.isArray(value) || !Array.isArray(previousValue)) {
    schema.parse(value);
    return;
  }
  const ids = value.map((record: string | { id: string }) => (typeof record === 'string' ? record : record.id));
  if (!hasUniqueValues(ids)) throw new Error('A collection to store has duplicate IDs');
  const previousRecords = new Set<unknown>(previousValue);
  schema.parse(
    value.flatMap((record, index) =>
      previousRecords.has(record) ? [] : [omitUnchangedItems(record, previousValue[index])],
    ),
  );
}

function addReminderEntries(
  entries: StorageEntries,
  generation: string,
  reminders: RemindersById,
  previous: RemindersById | undefined,
): void {
  const ids = Object.keys(reminders);
  const changedIds = ids.filter((id) => reminders[id] !== previous?.[id]);
  const removedIds = Object.keys(previous ?? {}).filter((id) => !reminders[id]);
  for (const id of changedIds) {
    entries.set(getReminderKey(generation, id), JSON.stringify(reminderSchema.parse(reminders[id])));
  }
  for (const id of removedIds) entries.set(getReminderKey(generation, id), null);
  if (!previous || removedIds.length > 0 || changedIds.some((id) => !previous[id])) {
    entries.set(getReminderIdsKey(generation), JSON.stringify(ids));
  }
}

/** Returns the entries that turn `previous` into `data`, comparing by reference; without `previous`, all of them. */
export function serializeData(generation: string, data: AppData, previous?: AppData): StorageEntries {
  const entries: StorageEntries = new Map();
  for (const name of VALUE_NAMES) {
    if (previous && data[name] === previous[name]) continue;
    validateChangedValue(storedValuesShape[name], data[name], previous?.[name]);
    entries.set(getValueKey(generation, name), JSON.stringify(data[name]));
  }
  if (data.reminders !== previous?.reminders) {
    addReminderEntries(entries, generation, data.reminders, previous?.reminders);
  }
  return entries;
}
