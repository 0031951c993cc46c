import ai from './es/ai.json';
import app from './es/app.json';
import backup from './es/backup.json';
import briefing from './es/briefing.json';
import calendar from './es/calendar.json';
import categories from './es/categories.json';
import checklist from './es/checklist.json';
import common from './es/common.json';
import detail from './es/detail.json';
import editor from './es/editor.json';
import expenses from './es/expenses.json';
import history from './es/history.json';
import importArea from './es/import.json';
import notifications from './es/notifications.json';
import occurrences from './es/occurrences.json';
import onboarding from './es/onboarding.json';
import premium from './es/premium.json';
import procedures from './es/procedures.json';
import quickAdd from './es/quickAdd.json';
import radar from './es/radar.json';
import recovery from './es/recovery.json';
import scan from './es/scan.json';
import schedule from './es/schedule.json';
import search from './es/search.json';
import settings from './es/settings.json';
import shopping from './es/shopping.json';
import trips from './es/trips.json';

export const es = {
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
