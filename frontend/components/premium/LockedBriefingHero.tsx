import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WeekStrip } from '../briefing/WeekStrip';
import { HeroButton } from '../HeroButton';
import { HeroCard } from '../HeroCard';
import { joinLabels } from '../RowLabel';

interface Props {
  status: 'free' | 'lapsed';
  onOpenBriefing: () => void;
  onSubscribe: () => void;
}

export function LockedBriefingHero({ status, onOpenBriefing, onSubscribe }: Props): ReactElement {
  const { t } = useTranslation();
  const overline = t('briefing.overline');
  const title = t('premium.hub.lockedBriefingTitle');
  const detail = t('premium.hub.lockedBriefingDetail');
  return (
    <HeroCard
      overline={overline}
      title={title}
      detail={detail}
      accessibilityLabel={t('common.controls.locked', { label: joinLabels(overline, title, detail) })}
      onPress={onOpenBriefing}
      actions={
        <>
          <WeekStrip onPress={onOpenBriefing} />
          <HeroButton icon="seal-variant" label={t(`premium.subscribe.${status}`)} onPress={onSubscribe} />
        </>
      }
    />
  );
}
