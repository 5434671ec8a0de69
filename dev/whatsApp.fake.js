// Stands in for the WhatsApp Cloud API, over HTTP, for the real client.
import {createHmac, randomUUID} from 'node:crypto';
import express from 'express';
import {listen} from '../server/start.js';

const SETTINGS = {
  WHATSAPP_TOKEN: 'local-token',
  WHATSAPP_PHONE_NUMBER_ID: '100200300',
  WHATSAPP_APP_SECRET: 'local-app-secret',
  WHATSAPP_VERIFY_TOKEN: 'local-verify-token',
};

/** The error code with which the API is documented to refuse a request. */
function faultIn(request, parameters) {
  const {name, language} = request.body.template;
  if (request.get('Authorization') !== `Bearer ${SETTINGS.WHATSAPP_TOKEN}`) {
    return 190;
  }
  if (name !== 'foredue_reminder' || !['en', 'es'].includes(language.code)) {
    return 132001;
  }
  if (parameters.length !== 3) {
    return 132000;
  }
  return parameters.some(text => /[\n\t]| {5}/.test(text)) ? 132018 : null;
}

/** Calls the server's webhook with news of messages, signed as the API signs it. */
function report(serverUrl, news) {
  const value = {messaging_product: 'whatsapp', ...news};
  const body = JSON.stringify({
    object: 'whatsapp_business_account',
    entry: [{id: '1', changes: [{field: 'messages', value}]}],
  });
  const signature = createHmac('sha256', SETTINGS.WHATSAPP_APP_SECRET)
    .update(body)
    .digest('hex');
  return fetch(`${serverUrl}/webhooks/whatsapp`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Hub-Signature-256': `sha256=${signature}`,
    },
    body,
  });
}

const reportFailure = (serverUrl, {id, to}, code) =>
  report(serverUrl, {
    statuses: [
      {id, status: 'failed', recipient_id: to.slice(1), errors: [{code}]},
    ],
  });

export async function startFakeWhatsApp() {
  const emptyAndWorking = () => ({
    messages: [],
    // The sender is answered only once this is done.
    onMessage: null,
    // While this holds an error code, every message gets it.
    refusesWith: null,
    // While this is set, a message is taken and the line is cut with no answer.
    hangsUp: false,
  });
  const fake = {
    ...emptyAndWorking(),
    reset: () => Object.assign(fake, emptyAndWorking()),
    report,
    reportFailure,
  };

  async function receive(request, response) {
    const {to, template} = request.body;
    const parameters = template.components[0].parameters.map(({text}) => text);
    const code = fake.refusesWith ?? faultIn(request, parameters);
    if (code) {
      const error = {message: `(#${code})`, type: 'OAuthException', code};
      response.status(code === 190 ? 401 : 400).json({error});
      return;
    }
    const id = `wamid.${randomUUID()}`;
    const language = template.language.code;
    const message = {id, to, language, parameters, date: new Date()};
    fake.messages.push(message);
    await fake.onMessage?.(message);
    if (fake.hangsUp) {
      response.destroy();
      return;
    }
    response.json({
      messaging_product: 'whatsapp',
      contacts: [{input: to, wa_id: to.slice(1)}],
      messages: [{id, message_status: 'accepted'}],
    });
  }

  const path = `/v26.0/${SETTINGS.WHATSAPP_PHONE_NUMBER_ID}/messages`;
  const app = express().post(path, express.json(), receive);
  const {port, close} = await listen(app, {port: 0, host: '127.0.0.1'});
  return Object.assign(fake, {
    settings: {...SETTINGS, WHATSAPP_API_URL: `http://127.0.0.1:${port}/v26.0`},
    close,
  });
}
