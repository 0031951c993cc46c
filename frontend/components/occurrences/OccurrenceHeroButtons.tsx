import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoublePressGuard } from '../../hooks/useDoublePressGuard';
import { HeroButton } from '../HeroButton';

interface Props {
  title: string;
  /** True offers Snooze instead of Skip. */
  isSnoozable: boolean;
  onFinish: (state: 'done' | 'skipped') => void;
  onSnooze: () => void;
}

export function OccurrenceHeroButtons({ title, isSnoozable, onFinish, onSnooze }: Props): ReactElement {
  const { t } = useTranslation();
  // The hero changes immediately, so the second press of a double tap would act on the next occurrence.
  const runOnce = useDoublePressGuard();
  const doneLabel = t('occurrences.actions.done');
  const secondaryLabel = t(isSnoozable ? 'occurrences.actions.snooze' : 'occurrences.actions.skip');

  return (
    <>
      <HeroButton
        icon="check"
        label={doneLabel}
        accessibilityLabel={t('occurrences.actions.label', { action: doneLabel, title })}
        onPress={() => runOnce(() => onFinish('done'))}
      />
      <HeroButton
        variant="secondary"
        icon={isSnoozable ? 'alarm-snooze' : 'redo'}
        label={secondaryLabel}
        accessibilityLabel={t('occurrences.actions.label', { action: secondaryLabel, title })}
        onPress={() => runOnce(isSnoozable ? onSnooze : () => onFinish('skipped'))}
      />
    </>
  );
}
