import {eq} from 'drizzle-orm';
import {LOGINS} from '../dev/demo/content.js';
import {loadDemo} from '../dev/demo/loadDemo.js';
import {members} from '../server/members/tables.js';
import {expect, test as base} from './support/fixtures.js';
import {walkApp} from './walk/walkApp.js';

const FOR_OWNERS = [
  'BranchForm',
  'CompanyForm',
  'DeleteCompany',
  'DeleteWorkspace',
  'WorkspaceForm',
];
const FOR_MANAGERS = [
  'Activity',
  'Attention',
  'Bin',
  'Categories',
  'CategoryForm',
  'Import',
  'ImportColumns',
  'ImportRow',
  'Imports',
  'Invite',
  'Paper',
  'ReminderDays',
  'Team',
  'Tray',
];
const FOR_MEMBERS = ['DocumentForm', 'ExpenseForm', 'Renew'];

// A walk must reach every route of its navigator but those that are `closed`.
const ROLES = {
  owner: {closed: []},
  manager: {closed: FOR_OWNERS, locale: 'es-ES'},
  member: {
    closed: [
      ...FOR_OWNERS,
      ...FOR_MANAGERS,
      'Compare',
      'ReportRows',
      'Reports',
    ],
  },
  viewer: {closed: [...FOR_OWNERS, ...FOR_MANAGERS, ...FOR_MEMBERS]},
};

const test = base.extend({
  walk: ({server, openPhone}, provide, testInfo) =>
    provide(async (person, locale = 'en-GB') => {
      const {page} = await openPhone(person, {locale});
      const {language} = new Intl.Locale(locale);
      return walkApp({page, server, language, testInfo});
    }),
});

// Each press has its own deadline, so this only ends a walk that goes in circles.
test.describe.configure({timeout: 60 * 60_000});

for (const [role, {closed, locale}] of Object.entries(ROLES)) {
  test(`the ${role} can press every control`, async ({server, walk}) => {
    await loadDemo(server);
    await server.services.db
      .update(members)
      .set({language: 'es'})
      .where(eq(members.email, LOGINS.manager.email));
    // A reminder that fails is what opens the way to Needs attention.
    server.mailbox.unknownAddresses.add(LOGINS.member.email);
    await server.sweep();

    expect(await walk(LOGINS[role], locale)).toEqual({
      faults: [],
      unreached: closed.toSorted(),
    });
  });
}

test('an invited newcomer can press every control', async ({
  business,
  walk,
}) => {
  const newcomer = {email: 'nadia@harbor.example', displayName: 'Nadia Reyes'};
  await business.owner.post('/members', {...newcomer, role: 'member'});

  expect(await walk(newcomer)).toEqual({faults: [], unreached: []});
});

test('someone signed out can press every control', async ({walk}) => {
  expect(await walk()).toEqual({faults: [], unreached: []});
});
