import {createApiClient} from '../apiClient.js';

/** Signs in as the phone does, with the emailed code, and gives the tokens. */
export async function signIn({url, mailbox}, email) {
  const phone = createApiClient(url);
  await phone.post('/auth/code', {email});
  return phone.post('/auth/verify', {email, code: mailbox.lastCodeFor(email)});
}

export const clientWith = ({url}, {accessToken}) =>
  createApiClient(url, () => accessToken);
