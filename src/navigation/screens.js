import Code from '../screens/account/CodeScreen';
import Invitations from '../screens/account/InvitationsScreen';
import NewWorkspace from '../screens/account/NewWorkspaceScreen';
import SignIn from '../screens/account/SignInScreen';
import Welcome from '../screens/account/WelcomeScreen';
import Workspaces from '../screens/account/WorkspacesScreen';
import Overdue from '../screens/calendar/OverdueScreen';
import BranchForm from '../screens/companies/BranchFormScreen';
import Categories from '../screens/companies/CategoriesScreen';
import CategoryForm from '../screens/companies/CategoryFormScreen';
import {CHAT_SCREENS} from '../screens/chat';
import Companies from '../screens/companies/CompaniesScreen';
import CompanyForm from '../screens/companies/CompanyFormScreen';
import Company from '../screens/companies/CompanyScreen';
import DeleteCompany from '../screens/companies/DeleteCompanyScreen';
import Attention from '../screens/dashboard/AttentionScreen';
import Forecast from '../screens/dashboard/ForecastScreen';
import Inbox from '../screens/dashboard/InboxScreen';
import ThisWeek from '../screens/dashboard/ThisWeekScreen';
import DocumentForm from '../screens/documents/DocumentFormScreen';
import Document from '../screens/documents/DocumentScreen';
import Holders from '../screens/documents/HoldersScreen';
import Payments from '../screens/documents/PaymentsScreen';
import Reminders from '../screens/documents/RemindersScreen';
import Renew from '../screens/documents/RenewScreen';
import ExpenseForm from '../screens/expenses/ExpenseFormScreen';
import Expense from '../screens/expenses/ExpenseScreen';
import Viewer from '../screens/files/ViewerScreen';
import Activity from '../screens/history/ActivityScreen';
import Bin from '../screens/history/BinScreen';
import History from '../screens/history/HistoryScreen';
import ImportColumns from '../screens/imports/ImportColumnsScreen';
import ImportRow from '../screens/imports/ImportRowScreen';
import Import from '../screens/imports/ImportScreen';
import Imports from '../screens/imports/ImportsScreen';
import Links from '../screens/links/LinksScreen';
import Changes from '../screens/more/ChangesScreen';
import Plan from '../screens/more/PlanScreen';
import {REPORT_SCREENS} from '../screens/reports';
import DeleteWorkspace from '../screens/settings/DeleteWorkspaceScreen';
import Name from '../screens/settings/NameScreen';
import ReminderDays from '../screens/settings/ReminderDaysScreen';
import Settings from '../screens/settings/SettingsScreen';
import WhatsApp from '../screens/settings/WhatsAppScreen';
import WorkspaceForm from '../screens/settings/WorkspaceFormScreen';
import Invite from '../screens/team/InviteScreen';
import Team from '../screens/team/TeamScreen';
import Paper from '../screens/tray/PaperScreen';
import Tray from '../screens/tray/TrayScreen';
import Tabs from './Tabs';

// Each screen's route has its name, and the first of a set shows first.

export const SIGNED_OUT_SCREENS = {SignIn, Code};

export const NEWCOMER_SCREENS = {Welcome, NewWorkspace, Invitations};

export const WORKSPACE_SCREENS = {
  Tabs,
  Activity,
  Attention,
  Bin,
  BranchForm,
  Categories,
  CategoryForm,
  Changes,
  Companies,
  Company,
  CompanyForm,
  DeleteCompany,
  DeleteWorkspace,
  Document,
  DocumentForm,
  Expense,
  ExpenseForm,
  Forecast,
  History,
  Holders,
  Import,
  ImportColumns,
  ImportRow,
  Imports,
  Inbox,
  Invitations,
  Invite,
  Links,
  Name,
  NewWorkspace,
  Overdue,
  Paper,
  Payments,
  Plan,
  ReminderDays,
  Reminders,
  Renew,
  Settings,
  Team,
  ThisWeek,
  Tray,
  Viewer,
  WhatsApp,
  WorkspaceForm,
  Workspaces,
  ...CHAT_SCREENS,
  ...REPORT_SCREENS,
};
