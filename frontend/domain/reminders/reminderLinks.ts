import type { AppData } from '../records/appData';

/** Returns the expenses and procedures of `data` without their links to reminders that `data.reminders` lacks. */
export function removeDanglingLinks(data: AppData): Pick<AppData, 'expenses' | 'procedures'> {
  const removeDanglingLink = <T extends { reminderId?: string }>(record: T): T =>
    record.reminderId === undefined || data.reminders[record.reminderId]
      ? record
      : { ...record, reminderId: undefined };
  return {
    expenses: data.expenses.map(removeDanglingLink),
    procedures: data.procedures.map((procedure) => ({ ...procedure, items: procedure.items.map(removeDanglingLink) })),
  };
}

/** The record that a new reminder is created for. */
export type ReminderLink =
  { type: 'expense'; expenseId: string } | { type: 'procedureStep'; procedureId: string; itemId: string };

/** Returns the collection of `data` in which the target of `link` points to `reminderId`. */
export function addLink(data: AppData, link: ReminderLink, reminderId: string): Partial<AppData> {
  const linkById = <T extends { id: string }>(records: T[], targetId: string): T[] =>
    records.map((record) => (record.id === targetId ? { ...record, reminderId } : record));
  if (link.type === 'expense') return { expenses: linkById(data.expenses, link.expenseId) };
  return {
    procedures: data.procedures.map((procedure) =>
      procedure.id === link.procedureId ? { ...procedure, items: linkById(procedure.items, link.itemId) } : procedure,
    ),
  };
}
