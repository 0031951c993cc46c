import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HeroView } from '../../domain/radar/getHeroView';
import { useFormat } from '../../hooks/useFormat';
import { useOccurrenceActions } from '../../hooks/useOccurrenceActions';
import { describeDateTime } from '../../i18n/describeOccurrence';
import { HeroCard } from '../HeroCard';
import { NextUpHero } from './NextUpHero';

interface Props {
  view: HeroView;
}

export function RadarHero({ view }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useOccurrenceActions();
  if (view.type === 'occurrence') return <NextUpHero occurrence={view.occurrence} />;

  const { type, next } = view;
  const detail = next
    ? t('radar.hero.next', { title: next.title, dateTime: describeDateTime(next.localDate, next.localTime, format) })
    : t('radar.hero.nothingNext');
  return (
    <HeroCard
      testID="radar-hero"
      overline={t(type === 'allDone' ? 'radar.groups.today' : 'radar.groups.upcoming')}
      title={t(`radar.hero.${type}`)}
      detail={detail}
      onPress={next && (() => actions.openDetail(next))}
    />
  );
}
