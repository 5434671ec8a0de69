import assert from 'node:assert/strict';
import {test} from 'node:test';
import {finalRefusalIn} from './smtpReplies.js';

for (const [response, reason] of [
  ['550 5.1.1 No such user', 'address_refused'],
  ['550-5.1.10 RESOLVER.ADR.RecipientNotFound', 'address_refused'],
  ['550 5.2.1 The account is disabled', 'address_refused'],
  ['550 User unknown', 'address_refused'],
  ['552 5.3.4 Message size exceeds fixed limit', 'message_refused'],
  ['550 5.4.5 Daily user sending limit exceeded', null],
  ['550 5.1.8 Access denied, bad outbound sender', null],
  ['550 <a@b.example>: Sender address rejected: User unknown', null],
  ['552 5.2.2 Mailbox full', null],
  ['554 Message rejected: Email address is not verified', null],
  ['535 5.7.8 Authentication failed', null],
  ['450 4.1.1 User unknown', null],
]) {
  test(`"${response}" is ${reason ?? 'worth another try'}`, () => {
    assert.equal(finalRefusalIn({response, command: 'RCPT TO'}), reason);
  });
}

test('a refusal of the sender’s address is worth another try', () => {
  assert.equal(
    finalRefusalIn({response: '550 5.1.1 No such user', command: 'MAIL FROM'}),
    null,
  );
});
