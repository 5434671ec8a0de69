// Longer timers hide toasts and poll the server, and are no part of a press.
const LONGEST_AWAITED_TIMER_MS = 200;

// The stand-ins for the phone's disk and camera are built on these.
const SLOW_CALLS = [
  [Response.prototype, ['blob', 'arrayBuffer', 'json', 'text']],
  [CacheStorage.prototype, ['open']],
  [Cache.prototype, ['match', 'put', 'keys', 'delete']],
];

// The one error that comes of the browser, and never of a phone.
const PREVIEW_NOTICE = /^BackHandler is not supported on web/;

function wrap(owner, name, around) {
  const original = owner[name];
  owner[name] = function (...values) {
    return around(original.bind(this), values, this);
  };
}

function watchRequests(activity) {
  function start(method, url) {
    const end = activity.begin();
    if (method.toUpperCase() !== 'GET') {
      activity.changes += 1;
    }
    if (method.toUpperCase() === 'DELETE') {
      activity.deletions += 1;
    }
    return status => {
      if (status >= 500) {
        activity.errors.push(`${method} ${url} was answered with ${status}`);
      }
      end();
    };
  }

  wrap(XMLHttpRequest.prototype, 'open', (open, values, request) => {
    request.addEventListener('loadstart', () => {
      const end = start(...values);
      request.addEventListener('loadend', () => end(request.status));
    });
    return open(...values);
  });
  wrap(window, 'fetch', (send, [url, options]) => {
    const end = start(options?.method ?? url.method ?? 'GET', url.url ?? url);
    const answer = send(url, options);
    answer.then(
      ({status}) => end(status),
      () => end(),
    );
    return answer;
  });
}

function watchTimers(activity) {
  const endings = new Map();
  function end(id) {
    endings.get(id)?.();
    endings.delete(id);
  }
  wrap(window, 'setTimeout', (set, [callback, delay = 0, ...values]) => {
    const id = set(() => {
      end(id);
      callback(...values);
    }, delay);
    if (delay <= LONGEST_AWAITED_TIMER_MS) {
      endings.set(id, activity.begin());
    }
    return id;
  });
  wrap(window, 'clearTimeout', (clear, [id]) => {
    end(id);
    clear(id);
  });
}

function watchDevice(activity) {
  for (const [owner, names] of SLOW_CALLS) {
    for (const name of names) {
      wrap(owner, name, (call, values) =>
        call(...values).finally(activity.begin()),
      );
    }
  }
  wrap(HTMLCanvasElement.prototype, 'toBlob', (call, [onBlob, ...values]) => {
    new Promise(resolve => call(resolve, ...values))
      .then(onBlob)
      .finally(activity.begin());
  });
}

function watchErrors({errors}) {
  const report = (...causes) =>
    errors.push(causes.map(cause => cause?.stack ?? cause).join(' '));
  window.addEventListener('error', ({error}) => error && report(error));
  window.addEventListener('unhandledrejection', ({reason}) => report(reason));
  wrap(console, 'error', (log, values) => {
    if (!PREVIEW_NOTICE.test(values[0])) {
      report(...values);
    }
    log(...values);
  });
}

/**
 * Counts the page's work: what is `pending`, all `events` so far, and the
 * `changes` and `deletions` asked of the server. It also collects `errors`.
 */
export function watchActivity() {
  const activity = {
    pending: 0,
    events: 0,
    changes: 0,
    deletions: 0,
    errors: [],
    begin() {
      activity.pending += 1;
      return () => {
        activity.pending -= 1;
        activity.events += 1;
      };
    },
  };
  new MutationObserver(() => (activity.events += 1)).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['aria-hidden', 'aria-disabled', 'aria-label'],
  });
  watchRequests(activity);
  watchTimers(activity);
  watchDevice(activity);
  watchErrors(activity);
  return activity;
}
