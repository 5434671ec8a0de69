import {LAST_DAY} from '@foredue/domain/dates';
import {sessions} from '../server/auth/tables.js';
import {accountWithEmail} from '../server/core/access/accounts.js';

async function bodyOf(response) {
  const bytes = Buffer.from(await response.arrayBuffer());
  const type = response.headers.get('Content-Type') ?? '';
  if (type.includes('json')) {
    return JSON.parse(bytes);
  }
  return type.startsWith('text/') ? bytes.toString() : bytes;
}

/**
 * Calls the API over HTTP. `call` gives {status, body, headers} whatever the
 * answer; `get`, `post`, `patch` and `delete` give the body, or throw an error
 * that has the refusal's `status`, `code` and `fields`.
 */
export function createApiClient(baseUrl, getAccessToken = () => null) {
  async function call(method, path, body, headers) {
    const token = await getAccessToken();
    const isRaw = body instanceof FormData || body instanceof Blob;
    const isJson = body !== undefined && !isRaw;
    const response = await fetch(baseUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && {Authorization: `Bearer ${token}`}),
        ...(isJson && {'Content-Type': 'application/json'}),
        ...headers,
      },
    });
    return {
      status: response.status,
      headers: response.headers,
      body: await bodyOf(response),
    };
  }

  const succeeding = method => async (path, body, headers) => {
    const answer = await call(method, path, body, headers);
    if (answer.status >= 400) {
      const problem = JSON.stringify(answer.body);
      const {code, fields} = answer.body.error ?? {};
      throw Object.assign(
        new Error(`${method} ${path} gave ${answer.status}: ${problem}`),
        {status: answer.status, code, fields},
      );
    }
    return answer.body;
  };

  return {
    getAccessToken,
    call,
    get: succeeding('GET'),
    post: succeeding('POST'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
    /** Every item of a list, from page to page. */
    async list(path, filters) {
      const query = new URLSearchParams(filters);
      const items = [];
      let page;
      do {
        page = await succeeding('GET')(`${path}?${query}`);
        items.push(...page.items);
        query.set('cursor', page.nextCursor);
      } while (page.nextCursor);
      return items;
    },
    async upload(bytes, name) {
      const {fileKey} = await succeeding('POST')(
        '/files',
        fileForm(bytes, name),
      );
      return fileKey;
    },
  };
}

export function fileForm(bytes, name) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

/** A client that is signed in with no code, and whose token never runs out. */
export async function clientFor({url, services}, email, workspaceId = null) {
  const {uid} = await accountWithEmail(services, email);
  const [{id: sessionId}] = await services.db
    .insert(sessions)
    .values({uid, tokenHash: '', expiresAt: new Date(LAST_DAY)})
    .returning();
  const person = {uid, email, workspaceId, sessionId};
  const issueToken = () =>
    services.accessTokens.issue(person, services.clock.now());
  return {...person, ...createApiClient(url, issueToken)};
}

export const A_BROWSER = {
  'User-Agent':
    'Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0',
};
