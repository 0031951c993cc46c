import type { AppData } from '../records/appData';

/** Returns the expenses and procedures of `data` without their links to reminders that `data.reminders` lacks. */
export function removeDanglingLinks(data: AppData): Pick<AppData, 'expenses' | 'procedures'> {
  const unlink = <T extends { reminderId?: string }>(record: T): T =>
    record.reminderId === undefined || data.reminders[record.reminderId]
      ? record
      : { ...record, reminderId: undefined };
  return {
    expenses: data.expenses.map(unlink),
    procedures: data.procedures.map((procedure) => ({ ...procedure, items: procedure.items.map(unlink) })),
  };
}
