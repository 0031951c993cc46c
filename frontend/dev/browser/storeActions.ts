import * as categoryActions from '../../store/categoryActions';
import * as commitActions from '../../store/commit';
import * as deletionActions from '../../store/deletionActions';
import * as expenseActions from '../../store/expenseActions';
import * as exportActions from '../../store/exportActions';
import * as listActions from '../../store/listActions';
import * as notificationActions from '../../store/notificationActions';
import * as occurrenceActions from '../../store/occurrenceActions';
import * as reminderActions from '../../store/reminderActions';
import * as restoreActions from '../../store/restoreActions';
import * as settingsActions from '../../store/settingsActions';

/** The store actions that a browser test can call in the page. */
export const storeActions = {
  ...categoryActions,
  ...commitActions,
  ...deletionActions,
  ...expenseActions,
  ...exportActions,
  ...listActions,
  ...notificationActions,
  ...occurrenceActions,
  ...reminderActions,
  ...restoreActions,
  ...settingsActions,
};
