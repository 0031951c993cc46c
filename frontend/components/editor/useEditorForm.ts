import { useState } from 'react';
import {
  useController,
  useForm,
  useWatch,
  type Resolver,
  type UseControllerReturn,
  type UseFormReturn,
} from 'react-hook-form';

import { toEditorValues, type EditorValues } from '../../domain/editor/editorValues';
import { validateEditorValues } from '../../domain/editor/validateEditorValues';
import type { ReminderDraft } from '../../domain/records/reminder';
import { createDraft } from '../../domain/reminders/reminderDrafts';
import { useDefaultCurrency } from '../../hooks/useDefaultCurrency';
import { useFormat } from '../../hooks/useFormat';
import { useStore } from '../../hooks/useStore';

type EditorForm = UseFormReturn<EditorValues, unknown, ReminderDraft>;

/** Errors carry no message: each field derives its own from its value. */
function createResolver(locale: string): Resolver<EditorValues, unknown, ReminderDraft> {
  return (values) => {
    const result = validateEditorValues(values, locale);
    if (result.status === 'valid') return { values: result.draft, errors: {} };
    return {
      values: {},
      errors: Object.fromEntries(result.invalidFields.map((field) => [field, { type: 'invalid' }])),
    };
  };
}

/** Starts from `initialFields`, completed with the defaults of a new reminder. Later changes to them are ignored. */
export function useEditorForm(initialFields: Partial<ReminderDraft>): EditorForm {
  const store = useStore();
  const { localeTag } = useFormat();
  const defaultCurrency = useDefaultCurrency();
  const [defaultValues] = useState((): EditorValues => {
    const { now, timeZone } = store.getState();
    const values = toEditorValues(createDraft(initialFields, now, timeZone), defaultCurrency, localeTag);
    return { ...values, schedule: { ...values.schedule, hasDefaultDate: initialFields.startDate === undefined } };
  });
  // The library focuses in order of mounting, which a change of type makes differ from the display order.
  return useForm({ defaultValues, resolver: createResolver(localeTag), shouldFocusError: false });
}

/** Controls one field of the enclosing `FormProvider`. */
export function useEditorField<Name extends keyof EditorValues>(name: Name): UseControllerReturn<EditorValues, Name> {
  return useController<EditorValues, Name>({ name });
}

/** Returns `derive(values)` for the enclosing `FormProvider`, and renders again only when that result changes. */
export function useDerivedValue<Result>(derive: (values: EditorValues) => Result): Result {
  return useWatch({ compute: derive });
}
