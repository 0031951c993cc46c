import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import type { DocumentProposal } from '../../domain/ai/proposals';
import type { ReviewValues, ValidReview } from '../../domain/ai/reviewForm';
import { DateRow } from '../editor/DateRow';
import { RowGroup } from '../RowGroup';
import { SourceLine } from './SourceLine';

interface Props {
  control: Control<ReviewValues, unknown, ValidReview>;
  proposal: DocumentProposal;
}

export function ReviewDateField({ control, proposal }: Props): ReactElement {
  const { t } = useTranslation();
  const type = useWatch({ control, name: 'type' });
  const { field, fieldState } = useController({ control, name: 'date' });
  return (
    <RowGroup>
      {/* One child, so that no divider separates the date from its source line. */}
      <>
        <DateRow
          icon="calendar"
          label={t(`scan.review.date.${type}`)}
          value={field.value}
          placeholder={t('scan.review.notFound')}
          error={fieldState.invalid ? t('scan.review.errors.date') : undefined}
          onSelect={field.onChange}
        />
        {proposal.date !== null && (
          <View style={styles.sourceLine}>
            <SourceLine line={proposal.dateSourceLine} />
          </View>
        )}
      </>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  sourceLine: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
