export const connectivity = {
  isOnWifi: async () =>
    navigator.onLine && navigator.connection?.type !== 'cellular',

  subscribe(listener) {
    const report = () => listener(navigator.onLine);
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    report();
    return () => {
      window.removeEventListener('online', report);
      window.removeEventListener('offline', report);
    };
  },
};
