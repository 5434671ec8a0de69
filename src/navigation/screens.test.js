import {screen} from '@testing-library/react-native';
import {pdfNamed, preparePhone} from '../../dev/testing/app/phone';
import {openApp, see} from '../../dev/testing/app/screens';
import {startBusiness} from '../../dev/testing/app/server';
import {
  NEWCOMER_SCREENS,
  SIGNED_OUT_SCREENS,
  WORKSPACE_SCREENS,
} from './screens';

const newcomer = {email: 'newcomer@harbor.example'};

let business, company, licence, rent, sheet;

beforeAll(async () => {
  business = await startBusiness();
  const {owner} = business;
  company = business.company;
  const invited = await owner.post('/members', {...newcomer, role: 'member'});
  licence = await business.addDocument({
    expiryDate: '2025-03-20',
    number: 'CR-1755',
    holder: 'Van 4',
    fileKeys: [await owner.upload(pdfNamed('licence'), 'licence.pdf')],
  });
  await business.addDocument({
    title: 'Fire permit',
    expiryDate: '2025-03-01',
    responsibleUid: invited.uid,
  });
  rent = await business.addExpense();
  sheet = await business.startImport('Title,Expiry\nLease,2026-01-31');
  await business.addExpense({title: 'Water bill', dueDate: '2025-02-10'});
  await owner.post('/messages', {
    threadId: 'general',
    text: 'Who has the key?',
  });
  await business.sweep();
});

// For each screen: words that show once it has its data, and its params.

const SIGNED_OUT = {
  SignIn: ['Email'],
  Code: [/ana@harbor/, () => ({email: 'ana@harbor.example'})],
};

const NEWCOMER = {
  Welcome: ['Create workspace'],
  NewWorkspace: ['Time zone'],
  Invitations: [/Harbor Group/],
};

const TABS = {
  Dashboard: ['Fire permit'],
  Documents: ['Trade licence'],
  Calendar: ['Fire permit'],
  Expenses: ['Office rent'],
  More: ['Settings'],
};

const WORKSPACE = {
  Activity: ['Added · Water bill'],
  Bin: ['The Bin is empty'],
  History: ['Added', () => licence],
  Attention: ['Fire permit'],
  BranchForm: ['City', () => ({branch: {companyId: company.id}})],
  Categories: ['Rent'],
  CategoryForm: ['Name', () => ({category: {kind: 'expense'}})],
  Changes: ['Everything is sent'],
  Chat: [/Who has the key/],
  Companies: ['Harbor Foods'],
  Company: ['Trade licence', () => ({id: company.id})],
  CompanyForm: ['Tax ID', () => ({company})],
  Compare: ['Rent'],
  DeleteCompany: [/Harbor Foods/, () => ({company, warning: 'Take care'})],
  DeleteWorkspace: [/Harbor Group/],
  Document: ['CR-1755', () => ({id: licence.id})],
  DocumentForm: ['licence.pdf', () => ({id: licence.id})],
  Expense: ['$100.00', () => ({id: rent.id})],
  ExpenseForm: ['Rent', () => ({id: rent.id})],
  Forecast: ['Trade licence'],
  Holders: ['Van 4'],
  Import: ['Import 1 document', () => sheet],
  ImportColumns: ['Header row', () => sheet],
  ImportRow: [
    'Row 2',
    () => ({importId: sheet.id, row: {row: 2, values: {}, problems: []}}),
  ],
  Imports: ['dates.csv'],
  Links: ['No link is live'],
  Paper: ['That was the last one', () => ({position: 0})],
  Tray: ['Nothing to review'],
  ThisWeek: ['Water bill'],
  ReportRows: [
    'Fire permit',
    () => ({type: 'documents', params: {}, group: {status: 'expiring'}}),
  ],
  Payments: ['No payments yet', () => licence],
  Inbox: [/Fire permit/],
  Invitations: ['No invitations'],
  Invite: ['Email'],
  Name: ['Your name'],
  NewWorkspace: ['Time zone'],
  Overdue: ['Water bill', () => ({filters: {}})],
  Plan: [/Business/],
  ReminderDays: ['30 days'],
  Reminders: ['13 March 2025', () => ({id: licence.id, title: licence.title})],
  Renew: ['Trade licence', () => ({id: licence.id})],
  Reports: ['Trade licence'],
  Settings: ['Olivia Hart'],
  Team: [`${newcomer.email}\n1 document`],
  Thread: ['Who has the key?', () => ({threadId: 'general'})],
  Viewer: ['Trade licence', () => licence],
  WhatsApp: ['Send me reminders on WhatsApp'],
  WorkspaceForm: ['Time zone'],
  Workspaces: ['Harbor Group'],
};

const namesIn = screens => Object.keys(screens).sort();

async function expectToRender(person, name, [words, paramsOf]) {
  const route = {name, params: paramsOf?.()};
  const app = await openApp(await preparePhone(person), [
    name in TABS ? {name: 'Tabs', state: {routes: [route]}} : route,
  ]);
  await see(words);

  expect(app.navigation.getCurrentRoute().name).toBe(name);
  expect(screen.queryByText('This could not be loaded')).toBeNull();
}

test('every screen has a test here', () => {
  expect(namesIn(SIGNED_OUT)).toEqual(namesIn(SIGNED_OUT_SCREENS));
  expect(namesIn(NEWCOMER)).toEqual(namesIn(NEWCOMER_SCREENS));
  expect(namesIn({...WORKSPACE, Tabs: TABS})).toEqual(
    namesIn(WORKSPACE_SCREENS),
  );
});

test('every tab has a test here', async () => {
  const {navigation} = await openApp(await preparePhone(business.owner));

  expect(navigation.getRootState().routes[0].state.routeNames).toEqual(
    Object.keys(TABS),
  );
});

test.each(Object.entries(SIGNED_OUT))(
  '%s renders for someone who is signed out',
  (name, row) => expectToRender(null, name, row),
);

test.each(Object.entries(NEWCOMER))(
  '%s renders for someone with no workspace',
  (name, row) => expectToRender(newcomer, name, row),
);

test.each(Object.entries({...TABS, ...WORKSPACE}))(
  '%s renders in a workspace',
  (name, row) => expectToRender(business.owner, name, row),
);

test.each([
  ['agenda', 'Trade licence'],
  ['year', /Dec/],
])('the calendar’s %s view renders', (view, words) =>
  expectToRender(business.owner, 'Calendar', [words, () => ({view})]),
);
