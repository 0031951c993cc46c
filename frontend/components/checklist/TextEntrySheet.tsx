import { useLayoutEffect, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { toSingleLine } from '../../domain/checklist/checklistText';
import { createTextSchema } from '../../domain/records/fields';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { createSchemaResolver } from '../createSchemaResolver';
import { DiscardSheet } from '../DiscardSheet';
import { TextField } from '../TextField';

interface Props {
  visible: boolean;
  title: string;
  label: string;
  placeholder?: string;
  initialText?: string;
  maxLength: number;
  /** Wraps long text. The submitted text is still one line. */
  multiline?: boolean;
  submitLabel?: string;
  /** Returns false when the write failed, which keeps the sheet open. */
  onSubmit: (text: string) => boolean;
  onClose: () => void;
}

/** Asks for one required line of text: an item, or the name of a list. */
export function TextEntrySheet({
  visible,
  title,
  initialText = '',
  maxLength,
  submitLabel,
  onSubmit,
  onClose,
  ...fieldProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: createSchemaResolver(
      z.object({ text: z.string().transform(toSingleLine).pipe(createTextSchema(maxLength)) }),
    ),
    defaultValues: { text: initialText },
  });
  const { isDirty, errors } = formState;

  useLayoutEffect(() => {
    if (visible) reset({ text: initialText });
  }, [visible, initialText, reset]);

  const submitForm = handleSubmit(({ text }) => {
    // The field still receives the Return key during the exit animation.
    if (visible && onSubmit(text)) onClose();
  });

  function discardText(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  const error =
    errors.text?.type === 'too_big'
      ? t('checklist.errors.textTooLong', { limit: maxLength })
      : errors.text && t('checklist.errors.textRequired');
  return (
    <>
      <BottomSheet
        visible={visible}
        title={title}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        footer={<Button label={submitLabel ?? t('common.actions.save')} onPress={() => void submitForm()} />}
      >
        <Controller
          control={control}
          name="text"
          render={({ field }) => (
            <TextField
              {...fieldProps}
              autoFocus
              ref={field.ref}
              value={field.value}
              error={error}
              returnKeyType="done"
              submitBehavior="submit"
              onChangeText={field.onChange}
              onSubmitEditing={() => void submitForm()}
            />
          )}
        />
      </BottomSheet>
      <DiscardSheet
        visible={isConfirmingDiscard}
        onDiscard={discardText}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
