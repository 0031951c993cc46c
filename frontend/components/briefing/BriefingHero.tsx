import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Briefing } from '../../domain/briefing/buildBriefing';
import { useFormat } from '../../hooks/useFormat';
import { HeroCard } from '../HeroCard';
import { describeCounts, describeHighlights } from './describeBriefing';
import { WeekStrip } from './WeekStrip';

interface Props {
  briefing: Briefing;
  overline: string;
  onPress?: () => void;
}

export function BriefingHero({ briefing, overline, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <HeroCard
      overline={overline}
      title={describeCounts(briefing, t)}
      detail={describeHighlights(briefing, t, format)}
      onPress={onPress}
      actions={<WeekStrip days={briefing.days} onPress={onPress} />}
    />
  );
}
