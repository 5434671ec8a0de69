import problems from '@foredue/domain/locales/es';
import deadlines from '@foredue/domain/locales/deadlines/es';
import account from './account.json';
import calendar from './calendar.json';
import changes from './changes.json';
import chat from './chat.json';
import common from './common.json';
import companies from './companies.json';
import dashboard from './dashboard.json';
import documents from './documents.json';
import expenses from './expenses.json';
import files from './files.json';
import history from './history.json';
import imports from './imports.json';
import notice from './notice.json';
import plan from './plan.json';
import reminders from './reminders.json';
import reports from './reports.json';
import scan from './scan.json';
import settings from './settings.json';
import team from './team.json';
import tray from './tray.json';

export default {
  account,
  calendar,
  changes,
  chat,
  common,
  companies,
  dashboard,
  deadlines,
  documents,
  expenses,
  files,
  history,
  imports,
  notice,
  plan,
  problems,
  reminders,
  reports,
  scan,
  settings,
  team,
  tray,
};
