import axios from 'axios';
import i18next from 'i18next';

const TIMEOUT_MS = 15_000;

/** A call that failed. Its message is fit to show. */
export class ApiError extends Error {
  constructor(code, {status, message, fields} = {}) {
    super(message ?? i18next.t(`common.errors.${code}`));
    Object.assign(this, {code, status, fields});
  }

  /** Whether trying again would change nothing. */
  get isRefusal() {
    const wasTurnedDown =
      this.status >= 400 && this.status < 500 && this.code !== 'signed_out';
    return wasTurnedDown || this.code === 'file_missing';
  }
}

export const withLanguage = headers => ({
  'Accept-Language': i18next.language,
  ...headers,
});

function asApiError({response}) {
  if (!response) {
    return new ApiError('offline');
  }
  // A proxy or a Wi-Fi sign-in page answers too, but not in the API's shape.
  const {code, ...details} = response.data?.error ?? {};
  return code
    ? new ApiError(code, {...details, status: response.status})
    : new ApiError('unavailable');
}

/** Gives `send(config)`, which resolves to the body or rejects with an ApiError. */
export function createSender(serverUrl) {
  const http = axios.create({baseURL: serverUrl, timeout: TIMEOUT_MS});

  return async function send(config) {
    const headers = withLanguage(config.headers);
    const response = await http({...config, headers}).catch(error => {
      throw axios.isCancel(error) ? error : asApiError(error);
    });
    if (response.status !== 204 && typeof response.data !== 'object') {
      throw new ApiError('unavailable');
    }
    return response.data;
  };
}

/** The client that the functions in this folder take. */
export const clientOver = request => ({
  request,
  get: (url, params) => request({url, params}),
  post: (url, data) => request({method: 'POST', url, data}),
  patch: (url, data) => request({method: 'PATCH', url, data}),
  delete: (url, params) => request({method: 'DELETE', url, params}),
  cancelledBy: signal => clientOver(config => request({...config, signal})),
});

export async function fetchWholeList(client, url) {
  const all = [];
  let cursor;
  do {
    const page = await client.get(url, {limit: 200, cursor});
    all.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return all;
}
