import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MISSED_AFTER_MS } from '../../domain/occurrences/Occurrence';
import { FINISHED_STATES } from '../../domain/records/historyRow';
import { useFormat } from '../../hooks/useFormat';
import { useOccurrence } from '../../hooks/useOccurrence';
import { useOccurrenceActions } from '../../hooks/useOccurrenceActions';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useAppState, useOccurrenceContext } from '../../hooks/useStore';
import { describeDateTime, describeInstant, joinDetails } from '../../i18n/describeOccurrence';
import { BottomSheet } from '../BottomSheet';
import { OptionRow } from '../OptionRow';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { ValueRow } from '../ValueRow';
import { STATUS_STYLES } from './statusBadges';

interface Props {
  /** The finished occurrence to correct. Null closes the sheet. */
  occurrenceId: string | null;
  onClose: () => void;
  showsReminderLink?: boolean;
}

export function CorrectionSheet({ occurrenceId, onClose, showsReminderLink = true }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useOccurrenceActions();
  const { now, timeZone } = useOccurrenceContext();
  const occurrence = useOccurrence(useRetainedValue(occurrenceId));
  const checklist = useAppState(({ history }) => occurrence && history.getRow(occurrence.id)?.checklist);
  if (!occurrence) return null;

  const { status, actedAt, localDate, localTime } = occurrence;
  const isReopenable = now < occurrence.dueAt + MISSED_AFTER_MS;
  const states = FINISHED_STATES.filter((state) => state !== 'missed' || state === status || occurrence.dueAt <= now);
  const recordedText =
    actedAt === undefined
      ? undefined
      : t('occurrences.correction.recordedAt', { dateTime: describeInstant(actedAt, timeZone, format) });
  const checklistText =
    checklist && t('common.progress', { done: checklist.filter(({ done }) => done).length, total: checklist.length });

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <BottomSheet
      visible={occurrenceId !== null}
      onClose={onClose}
      title={occurrence.title}
      subtitle={joinDetails(describeDateTime(localDate, localTime, format), occurrence.doseLabel)}
    >
      <Section title={t('occurrences.correction.question')}>
        <RowGroup>
          {states.map((state) => (
            <OptionRow
              key={state}
              label={t(`occurrences.status.${state}`)}
              hint={state === status ? recordedText : undefined}
              icon={STATUS_STYLES[state].icon}
              selected={state === status}
              onPress={state === status ? onClose : () => closeAndRun(() => actions.finish(occurrence, state))}
            />
          ))}
        </RowGroup>
      </Section>
      {(checklist || isReopenable || showsReminderLink) && (
        <RowGroup>
          {checklist && <ValueRow icon="format-list-checks" label={t('checklist.title')} value={checklistText} />}
          {isReopenable && (
            <ValueRow
              icon="restore"
              label={t('occurrences.actions.reopen')}
              trailingIcon={null}
              onPress={() => closeAndRun(() => actions.reopen(occurrence))}
            />
          )}
          {showsReminderLink && (
            <ValueRow
              icon="bell-outline"
              label={t('occurrences.correction.openReminder')}
              onPress={() => closeAndRun(() => actions.openDetail(occurrence))}
            />
          )}
        </RowGroup>
      )}
    </BottomSheet>
  );
}
