import ai from './fr/ai.json';
import app from './fr/app.json';
import backup from './fr/backup.json';
import briefing from './fr/briefing.json';
import calendar from './fr/calendar.json';
import categories from './fr/categories.json';
import checklist from './fr/checklist.json';
import common from './fr/common.json';
import detail from './fr/detail.json';
import editor from './fr/editor.json';
import expenses from './fr/expenses.json';
import history from './fr/history.json';
import importArea from './fr/import.json';
import notifications from './fr/notifications.json';
import occurrences from './fr/occurrences.json';
import onboarding from './fr/onboarding.json';
import premium from './fr/premium.json';
import procedures from './fr/procedures.json';
import quickAdd from './fr/quickAdd.json';
import radar from './fr/radar.json';
import recovery from './fr/recovery.json';
import scan from './fr/scan.json';
import schedule from './fr/schedule.json';
import search from './fr/search.json';
import settings from './fr/settings.json';
import shopping from './fr/shopping.json';
import trips from './fr/trips.json';

export const fr = {
  ai,
  app,
  backup,
  briefing,
  calendar,
  categories,
  checklist,
  common,
  detail,
  editor,
  expenses,
  history,
  import: importArea,
  notifications,
  occurrences,
  onboarding,
  premium,
  procedures,
  quickAdd,
  radar,
  recovery,
  scan,
  schedule,
  search,
  settings,
  shopping,
  trips,
};
