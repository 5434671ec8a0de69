// The demo workspace. Days count from today, so it never looks stale.
import {addDays} from '@foredue/domain/dates';

export const WORKSPACE = {name: 'Harbor Group', currency: 'USD', planId: 'pro'};

export const LOGINS = {
  owner: {email: 'owner@harbor.example', displayName: 'Olivia Hart'},
  manager: {email: 'manager@harbor.example', displayName: 'Marcus Bell'},
  member: {email: 'member@harbor.example', displayName: 'Mina Okafor'},
  viewer: {email: 'viewer@harbor.example', displayName: 'Victor Reyes'},
};

export const COMPANIES = [
  {
    name: 'Harbor Foods',
    taxId: '84-2917365',
    branches: ['Head office', 'Dock Street'],
  },
  {name: 'Northline Logistics', taxId: '61-4408127', branches: ['Depot 2']},
];

// `place` is a company or a branch. A document with `wasRenewed` has a history.
// prettier-ignore
export const DOCUMENTS = [
  {title: 'Fire safety permit', category: 'permit', place: 'Dock Street', number: 'FS-88213', issuer: 'Port Alder Fire Department', daysLeft: -3, renewalCost: '350', responsible: 'member'},
  {title: 'Trade licence', category: 'licence', place: 'Head office', number: 'TL-2026/004417', issuer: 'City Commerce Office', daysLeft: 7, renewalCost: '500', responsible: 'owner', wasRenewed: true, notes: 'Bring the current lease and last year’s receipt.'},
  {title: 'Fleet insurance', category: 'insurance', place: 'Northline Logistics', holder: 'Van 41274', number: 'MP-7741-0932', issuer: 'Meridian Mutual', daysLeft: 24, renewalCost: '2350', responsible: 'manager'},
  {title: 'Food handling permit', category: 'permit', place: 'Dock Street', number: 'FH-20417', issuer: 'County Health Department', daysLeft: 30, renewalCost: '180', responsible: 'member'},
  {title: 'Waste collection contract', category: 'contract', place: 'Dock Street', number: 'WC-5520', issuer: 'Greenway Services', daysLeft: 58, autoRenewMonths: 12, noticeDecision: 'renew', renewalCost: '1440'},
  {title: 'Trade licence', category: 'licence', place: 'Dock Street', number: 'TL-2026/004502', issuer: 'City Commerce Office', daysLeft: 74},
  {title: 'Goods vehicle operator licence', category: 'licence', place: 'Depot 2', number: 'OL-1093776', issuer: 'State Transport Authority', daysLeft: 96, renewalCost: '640', responsible: 'manager'},
  {title: 'Public liability insurance', category: 'insurance', place: 'Harbor Foods', number: 'PL-3300-1871', issuer: 'Meridian Mutual', daysLeft: 131, renewalCost: '1890', responsible: 'manager'},
  {title: 'Warehouse lease', category: 'lease', place: 'Depot 2', number: 'L-0412', issuer: 'Quayside Estates', daysLeft: 112, noticeDays: 90, autoRenewMonths: 12, renewalCost: '48000', responsible: 'owner'},
  {title: 'Forklift inspection certificate', category: 'certificate', place: 'Depot 2', holder: 'Forklift 2', number: 'LI-66092', issuer: 'Safelift Inspections', daysLeft: 205, renewalCost: '220', responsible: 'member'},
  {title: 'ISO 9001 certificate', category: 'certificate', place: 'Northline Logistics', number: 'QMS-771204', issuer: 'Veritas Certification', daysLeft: 312, renewalCost: '3100', currency: 'EUR'},
  {title: 'Alarm monitoring contract', category: 'contract', place: 'Head office', number: 'AM-3021', issuer: 'Beacon Security', daysLeft: 45, noticeMonths: 1, autoRenewMonths: 12, noticeDecision: 'given'},
  {title: 'Photocopier contract', category: 'contract', place: 'Head office', number: 'PC-1180', issuer: 'Alder Office Supply', daysLeft: 240, wasDeleted: true},
  {title: 'Articles of association', category: 'registration', place: 'Harbor Foods', number: 'CR-2014/001755', issuer: 'Companies Registry', daysLeft: null},
];

// Whatever is already due is paid, unless it is marked `isLate`.
// prettier-ignore
export const EXPENSES = [
  {title: 'Office rent', category: 'rent', place: 'Head office', amount: '3200', firstDue: -89, recurrence: 'monthly', responsible: 'manager'},
  {title: 'Electricity', category: 'utilities', place: 'Depot 2', amount: '1120', firstDue: -79, recurrence: 'monthly', responsible: 'member'},
  {title: 'Route planning software', category: 'software', place: 'Northline Logistics', amount: '89', currency: 'EUR', firstDue: -65, recurrence: 'monthly', paidAutomatically: true},
  {title: 'Warehouse rent', category: 'rent', place: 'Depot 2', amount: '12000', firstDue: 1, recurrence: 'quarterly', about: 'Warehouse lease'},
  {title: 'Business rates', category: 'tax', place: 'Harbor Foods', amount: '1875.50', firstDue: -50, recurrence: 'quarterly'},
  {title: 'Seasonal staff', category: 'payroll', place: 'Dock Street', amount: '2640', firstDue: -24},
  {title: 'Water', category: 'utilities', place: 'Dock Street', amount: '214.80', firstDue: -1},
  {title: 'Cold room repair', category: 'other', place: 'Dock Street', amount: '465', firstDue: -12, isLate: true, responsible: 'member'},
];

// `about` is a document's title. Without it a message goes to the channel.
// prettier-ignore
export const MESSAGES = [
  {author: 'owner', text: 'All our licences, permits and policies are in here now. If you find one in a drawer, send it to Marcus.'},
  {author: 'manager', text: 'Northline’s are done. @Mina Okafor, is the cold room repair invoice still with you? It shows as overdue.', mentions: ['member']},
  {author: 'member', text: 'Yes. They billed the call-out twice, so I asked for a corrected one.'},
  {author: 'member', text: 'I’ll pay it the day it arrives.'},
  {about: 'Fleet insurance', author: 'manager', text: '@Olivia Hart Meridian quoted 2,350 with the new van included. Shall I accept?', mentions: ['owner']},
  {about: 'Fire safety permit', author: 'owner', text: '@Mina Okafor this one has run out. Where are we with it?', mentions: ['member']},
  {about: 'Fire safety permit', author: 'member', text: 'The inspector comes tomorrow at 10. The extinguishers are serviced, so we should get it the same day.'},
];

/** A spreadsheet whose import has been begun. */
// prettier-ignore
export const staffSheet = today => [
  ['Employee', 'Branch', 'Passport no', 'Passport expiry', 'Visa expiry'],
  ['Amal Haddad', 'Depot 2', 'N4471902', addDays(today, 410), addDays(today, 45)],
  ['Joseph Mwangi', 'Dock Street', 'AK220871', addDays(today, 160), 'see HR'],
];
