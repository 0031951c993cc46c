import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Suspension } from '../../domain/reminderDetail/buildReminderDetail';
import { useFormat } from '../../hooks/useFormat';
import { Banner } from '../Banner';
import { HeroButton } from '../HeroButton';
import { HeroCard } from '../HeroCard';

interface Props {
  suspension: Suspension;
  /** `banner` is for when an occurrence takes the hero. */
  variant: 'hero' | 'banner';
  onResume: () => void;
}

export function SuspensionNotice({ suspension, variant, onResume }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMediumDate } = useFormat();

  function describePeriod(): string {
    if (suspension.type === 'ended') return t('detail.suspension.endedOn', { date: formatMediumDate(suspension.date) });
    return suspension.untilDate
      ? t('detail.suspension.resumesOn', { date: formatMediumDate(suspension.untilDate) })
      : t('detail.suspension.untilResumed');
  }

  const title = t(`detail.suspension.${suspension.type}`);
  const resumeAction = { label: t('detail.suspension.resume'), onPress: onResume };
  if (variant === 'banner') {
    const icon = suspension.type === 'paused' ? 'pause-circle' : 'stop-circle';
    return <Banner icon={icon} title={title} message={describePeriod()} actions={[resumeAction]} />;
  }
  return (
    <HeroCard
      testID="detail-hero"
      overline={describePeriod()}
      title={title}
      detail={t(`detail.suspension.${suspension.type}Message`)}
      actions={<HeroButton icon="play" {...resumeAction} />}
    />
  );
}
