import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../constants/icons';
import type { PhraseRange } from '../../domain/quickAdd/parsePhrase';
import type { ReminderDraft } from '../../domain/records/reminder';
import { useFormat } from '../../hooks/useFormat';
import { describeRecurrence } from '../../i18n/describeSchedule';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

type RangeKind = PhraseRange['kind'];

const ICONS: Record<RangeKind, IconName> = {
  date: 'calendar',
  time: 'clock-outline',
  recurrence: 'repeat',
  end: 'calendar-end',
};

interface Props {
  draft: ReminderDraft;
  ranges: readonly PhraseRange[];
  onRemove: (ranges: PhraseRange[]) => void;
}

/** One removable chip for each kind of recognised part, in the order of the phrase. */
export function PhraseChips({ draft, ranges, onRemove }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (ranges.length === 0) return null;

  const labels: Record<RangeKind, string> = {
    date: format.formatRelativeDay(draft.startDate),
    time: draft.times.map(format.formatTime).join(', '),
    recurrence: describeRecurrence(draft, t, format),
    end: t('quickAdd.until', { date: format.formatMediumDate(draft.endDate ?? draft.startDate) }),
  };
  return (
    <ChipRow>
      {[...new Set(ranges.map((range) => range.kind))].map((kind) => (
        <Chip
          key={kind}
          icon={ICONS[kind]}
          label={labels[kind]}
          onRemove={() => onRemove(ranges.filter((range) => range.kind === kind))}
        />
      ))}
    </ChipRow>
  );
}
