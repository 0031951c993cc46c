import type { ReactElement } from 'react';
import { Controller, type Control, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import { PROPOSAL_TYPES, type DocumentProposal } from '../../domain/ai/proposals';
import type { ReviewValues, ValidReview } from '../../domain/ai/reviewForm';
import { useFormat } from '../../hooks/useFormat';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { MoneyField } from '../money/MoneyField';
import { Note } from '../Note';
import { TextField } from '../TextField';
import { ReviewDateField } from './ReviewDateField';
import { ReviewScheduleFields } from './ReviewScheduleFields';
import { SourceLine } from './SourceLine';

interface Props {
  control: Control<ReviewValues, unknown, ValidReview>;
  proposal: DocumentProposal;
}

export function ReviewFields({ control, proposal }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  function describeTextError(error: FieldError | undefined, text: string, limit: number): string | undefined {
    if (error?.type !== 'too_big') return error && t('editor.errors.required');
    return t('editor.errors.tooLong', { length: formatNumber(text.trim().length), limit: formatNumber(limit) });
  }

  return (
    <>
      <Controller
        control={control}
        name="title"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            prominent
            label={t('editor.fields.title')}
            error={describeTextError(fieldState.error, field.value, MAX_TITLE_LENGTH)}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
          />
        )}
      />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <ChipRow>
            {PROPOSAL_TYPES.map((type) => (
              <Chip
                key={type}
                label={t(`editor.types.${type}`)}
                selected={type === field.value}
                onPress={() => field.onChange(type)}
              />
            ))}
          </ChipRow>
        )}
      />
      <ReviewDateField control={control} proposal={proposal} />
      <Controller
        control={control}
        name="price"
        render={({ field, fieldState }) => (
          <MoneyField
            ref={field.ref}
            label={t('scan.review.amount')}
            invalid={fieldState.invalid}
            value={field.value}
            onChange={field.onChange}
            onBlur={field.onBlur}
          />
        )}
      />
      {proposal.amount !== null && <SourceLine line={proposal.amountSourceLine} />}
      {proposal.amount !== null && proposal.currency === null && (
        <Note icon="alert" message={t('scan.review.unknownCurrency')} />
      )}
      <ReviewScheduleFields control={control} />
      <Controller
        control={control}
        name="notes"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            multiline
            label={t('scan.review.notes')}
            error={describeTextError(fieldState.error, field.value, MAX_NOTES_LENGTH)}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
          />
        )}
      />
    </>
  );
}
