import {element} from './element.js';

const MAX_SCHEDULED = 50;
const BANNER_MS = 5000;

function showBanner({title, body}, onTap) {
  const banner = element(
    'button',
    {className: 'system-banner'},
    element('strong', {}, title),
    element('span', {}, body ?? ''),
  );
  banner.addEventListener('click', () => {
    banner.remove();
    onTap();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_MS);
}

const hideBanner = () => document.querySelector('.system-banner')?.remove();

/** `alerts` is the app's side, and `tray` the system's: it lists and taps. */
export function createAlerts(isAllowed) {
  const listeners = new Set();
  const waitingTaps = [];

  const tray = {
    scheduled: [],
    shown: [],
    open(data = {}) {
      if (listeners.size === 0) {
        waitingTaps.push(data);
      }
      listeners.forEach(listener => listener(data));
    },
  };

  const alerts = {
    permission: async () => (isAllowed() ? 'granted' : 'denied'),

    async show(alert) {
      if (isAllowed()) {
        tray.shown.push(alert);
        hideBanner();
        showBanner(alert, () => tray.open(alert.data));
      }
    },

    async replaceScheduled(coming) {
      tray.scheduled = coming
        .filter(alert => alert.at > Date.now())
        .sort((first, second) => first.at - second.at)
        .slice(0, MAX_SCHEDULED);
    },

    async clear() {
      tray.scheduled = [];
      tray.shown = [];
      hideBanner();
    },

    onOpen(listener) {
      listeners.add(listener);
      waitingTaps.splice(0).forEach(data => listener(data));
      return () => {
        listeners.delete(listener);
      };
    },
  };

  return {alerts, tray};
}
