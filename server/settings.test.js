import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readSettings} from './settings.js';

const NEEDED = {
  DATABASE_URL: 'postgres://localhost/foredue',
  JWT_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.example',
  MAIL_FROM: 'reminders@foredue.example',
  PUBLIC_URL: 'https://foredue.example',
  FILES_DIR: '/srv/foredue',
};

test("WhatsApp's settings come all together or not at all", () => {
  assert.equal(readSettings(NEEDED).WHATSAPP_TOKEN, undefined);
  assert.throws(() => readSettings({...NEEDED, WHATSAPP_TOKEN: 'token'}), {
    message:
      'WHATSAPP_PHONE_NUMBER_ID is missing; WHATSAPP_APP_SECRET is missing; WHATSAPP_VERIFY_TOKEN is missing',
  });
});

test("a bucket's settings come all together or not at all", () => {
  assert.throws(() => readSettings({...NEEDED, S3_BUCKET: 'foredue'}), {
    message: 'S3_ACCESS_KEY_ID is missing; S3_SECRET_ACCESS_KEY is missing',
  });
});

for (const [name, value] of [
  ['SMTP_URL', 'mail.example:587'],
  ['PUBLIC_URL', 'foredue.example'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', '-1'],
]) {
  test(`${name}=${value} is refused with what it must be`, () => {
    assert.throws(() => readSettings({...NEEDED, [name]: value}), {
      message: new RegExp(`^${name} must be`),
    });
  });
}

test('a slash at the end of the public address is dropped', () => {
  const settings = readSettings({
    ...NEEDED,
    PUBLIC_URL: 'https://foredue.example/',
  });
  assert.equal(settings.PUBLIC_URL, 'https://foredue.example');
});
