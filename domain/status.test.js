import assert from 'node:assert/strict';
import {test} from 'node:test';
import {documentStatus, expenseStatus} from './status.js';

const licence = {expiryDate: '2025-03-20', reminderDays: [7, 1]};

test('a document starts expiring on the day of its earliest reminder', () => {
  assert.equal(documentStatus(licence, '2025-03-12'), 'active');
  assert.equal(documentStatus(licence, '2025-03-13'), 'expiring');
});

test('a document has expired only once its last day is over', () => {
  assert.equal(documentStatus(licence, '2025-03-20'), 'expiring');
  assert.equal(documentStatus(licence, '2025-03-21'), 'expired');
});

test('with no reminder days a document is expiring for 30 days', () => {
  const silent = {...licence, reminderDays: []};

  assert.equal(documentStatus(silent, '2025-02-17'), 'active');
  assert.equal(documentStatus(silent, '2025-02-18'), 'expiring');
});

test('a document with no expiry date is always active', () => {
  const lasting = {...licence, expiryDate: null};

  assert.equal(documentStatus(lasting, '2999-12-31'), 'active');
});

test('a replaced version is archived, whatever its dates', () => {
  const replaced = {...licence, nextVersionId: 'newer'};

  assert.equal(documentStatus(replaced, '2025-03-21'), 'archived');
});

test('a document that is not being renewed is archived', () => {
  const dropped = {...licence, notRenewing: true};

  assert.equal(documentStatus(dropped, '2025-03-19'), 'archived');
});

test('an unpaid expense is overdue from the day after it is due', () => {
  const rent = {status: 'unpaid', dueDate: '2025-03-10'};

  assert.equal(expenseStatus(rent, '2025-03-10'), 'unpaid');
  assert.equal(expenseStatus(rent, '2025-03-11'), 'overdue');
});

test('an overdue expense that is put off is unpaid again', () => {
  const rent = {status: 'overdue', dueDate: '2025-04-10'};

  assert.equal(expenseStatus(rent, '2025-03-11'), 'unpaid');
});

test('a planned expense never turns overdue', () => {
  const rent = {status: 'planned', dueDate: '2025-03-10'};

  assert.equal(expenseStatus(rent, '2026-01-01'), 'planned');
});
