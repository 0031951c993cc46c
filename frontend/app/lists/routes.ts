import { SLIDE_UP_OPTIONS, type ScreenDefinitions } from '../navigation/ScreenDefinition';
import { ProcedureScreen } from './ProcedureScreen';
import { ProceduresScreen } from './ProceduresScreen';
import { ShoppingListScreen } from './ShoppingListScreen';
import { ShoppingListsScreen } from './ShoppingListsScreen';
import { TripFormScreen } from './TripFormScreen';
import { TripScreen } from './TripScreen';
import { TripsScreen } from './TripsScreen';

export type ListParamList = {
  ShoppingLists: undefined;
  ShoppingList: { listId: string };
  Trips: undefined;
  Trip: { tripId: string };
  TripForm:
    | {
        /** The trip to edit. Without it, the form creates one. */
        tripId?: string;
        /** The trip whose checklist the new one starts from. */
        sourceTripId?: string;
      }
    | undefined;
  Procedures: undefined;
  Procedure: { procedureId: string };
};

export const LIST_SCREENS: ScreenDefinitions<ListParamList> = {
  ShoppingLists: { component: ShoppingListsScreen },
  ShoppingList: { component: ShoppingListScreen },
  Trips: { component: TripsScreen },
  Trip: { component: TripScreen },
  TripForm: { component: TripFormScreen, options: SLIDE_UP_OPTIONS },
  Procedures: { component: ProceduresScreen },
  Procedure: { component: ProcedureScreen },
};
