import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { getProgress } from '../../domain/checklist/checklistRules';
import type { ShoppingList } from '../../domain/records/lists';
import { useFormat } from '../../hooks/useFormat';
import { useChecklistActions } from '../checklist/useChecklistActions';
import { HeroButton } from '../HeroButton';
import { HeroCard } from '../HeroCard';
import { HeroProgress } from './HeroProgress';
import { useChecklistSharing } from './useChecklistSharing';
import { useListUpdater } from './useListUpdater';

/** In a narrower window, two French buttons would stack and push the items down. The menu still offers Share. */
const MIN_TWO_BUTTON_WIDTH = 390;

interface Props {
  list: ShoppingList;
}

/** Its parts are the same in every state, so that checking an item does not move the rows under the finger. */
export function ShoppingHero({ list }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { uncheckItems } = useChecklistActions(useListUpdater('shoppingLists', list.id));
  const shareChecklist = useChecklistSharing();
  const showsShare = useWindowDimensions().width >= MIN_TWO_BUTTON_WIDTH;
  const progress = getProgress(list.items);
  const { doneCount, totalCount, isComplete } = progress;
  const count = isComplete ? totalCount : totalCount - doneCount;
  return (
    <HeroCard
      overline={t(isComplete ? 'shopping.hero.complete' : 'shopping.hero.remaining')}
      figure={formatNumber(count)}
      title={t('shopping.hero.unit', { count })}
      actions={
        <>
          <HeroButton
            icon="restore"
            label={t('checklist.reset')}
            variant={isComplete ? 'accent' : 'secondary'}
            disabled={doneCount === 0}
            onPress={() => uncheckItems(list.items)}
          />
          {showsShare && (
            <HeroButton
              icon="share-variant"
              label={t('common.actions.share')}
              variant={isComplete ? 'secondary' : 'accent'}
              onPress={() => shareChecklist(list.name, list.items)}
            />
          )}
        </>
      }
    >
      <HeroProgress progress={progress} />
    </HeroCard>
  );
}
