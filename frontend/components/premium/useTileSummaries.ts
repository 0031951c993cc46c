import { useTranslation } from 'react-i18next';

import { countItemsToBuy, findNextTrip, findProcedureInProgress } from '../../domain/lists/summaries';
import { useExpenseSummaries } from '../../hooks/useExpenseSummaries';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';

type TileSummaries = Record<'expenses' | 'shopping' | 'trips' | 'procedures', string | undefined>;

/** A name is shortened on its own, so that the countdown or step after it stays in view. */
const MAX_NAME_LENGTH = 24;

function truncateName(name: string): string {
  const characters = [...name];
  return characters.length > MAX_NAME_LENGTH ? `${characters.slice(0, MAX_NAME_LENGTH).join('').trimEnd()}…` : name;
}

/** Returns the summary text of each hub tile, or undefined for a tile without records. */
export function useTileSummaries(): TileSummaries {
  const { t } = useTranslation();
  const format = useFormat();
  const expenseSummaries = useExpenseSummaries();
  const shoppingLists = useAppState((state) => state.data.shoppingLists);
  const trips = useAppState((state) => state.data.trips);
  const procedures = useAppState((state) => state.data.procedures);

  function describeExpenses(): string | undefined {
    const [mainSummary, ...otherSummaries] = expenseSummaries.filter(({ expenses }) => expenses.length > 0);
    if (!mainSummary) return undefined;
    const total = t('expenses.perPeriod.monthly', {
      amount: format.formatMoney(mainSummary.monthlyAmount, mainSummary.currency),
    });
    if (otherSummaries.length === 0) return total;
    return `${total}\n${t('premium.hub.expenses.otherCurrencies', { count: otherSummaries.length })}`;
  }

  function describeShopping(): string {
    const count = countItemsToBuy(shoppingLists);
    return count > 0 ? t('shopping.toBuy', { count }) : t('premium.hub.shopping.complete');
  }

  function describeTrips(): string {
    const nextTrip = findNextTrip(trips, format.today);
    if (!nextTrip) return t('premium.hub.trips.complete');
    const destination = truncateName(nextTrip.trip.destination);
    if (nextTrip.daysUntilStart === 0) return t('premium.hub.trips.startsToday', { destination });
    return nextTrip.daysUntilStart > 0
      ? t('premium.hub.trips.startsIn', { destination, count: nextTrip.daysUntilStart })
      : t('premium.hub.trips.ongoing', { destination });
  }

  function describeProcedures(): string {
    const inProgress = findProcedureInProgress(procedures);
    if (!inProgress) return t('premium.hub.procedures.complete');
    const { procedure, stepNumber, stepCount } = inProgress;
    return t('premium.hub.procedures.step', { title: truncateName(procedure.title), stepNumber, stepCount });
  }

  return {
    expenses: describeExpenses(),
    shopping: shoppingLists.length > 0 ? describeShopping() : undefined,
    trips: trips.length > 0 ? describeTrips() : undefined,
    procedures: procedures.length > 0 ? describeProcedures() : undefined,
  };
}
