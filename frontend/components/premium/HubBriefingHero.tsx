import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBriefing } from '../../hooks/useBriefing';
import { BriefingHero } from '../briefing/BriefingHero';

interface Props {
  onPress: () => void;
}

/** A component of its own, so that the briefing is computed only for a subscriber. */
export function HubBriefingHero({ onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return <BriefingHero briefing={useBriefing()} overline={t('briefing.overline')} onPress={onPress} />;
}
