import ai from './en/ai.json';
import app from './en/app.json';
import backup from './en/backup.json';
import briefing from './en/briefing.json';
import calendar from './en/calendar.json';
import categories from './en/categories.json';
import checklist from './en/checklist.json';
import common from './en/common.json';
import detail from './en/detail.json';
import editor from './en/editor.json';
import expenses from './en/expenses.json';
import history from './en/history.json';
import importArea from './en/import.json';
import notifications from './en/notifications.json';
import occurrences from './en/occurrences.json';
import onboarding from './en/onboarding.json';
import premium from './en/premium.json';
import procedures from './en/procedures.json';
import quickAdd from './en/quickAdd.json';
import radar from './en/radar.json';
import recovery from './en/recovery.json';
import scan from './en/scan.json';
import schedule from './en/schedule.json';
import search from './en/search.json';
import settings from './en/settings.json';
import shopping from './en/shopping.json';
import trips from './en/trips.json';

export const en = {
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
