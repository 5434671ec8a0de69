// What a screen reader finds in the page, and where the navigator is.

const isOnShow = element =>
  !element.closest('[aria-hidden=true], [inert]') && element.checkVisibility();

export const onShow = selector =>
  [...document.querySelector('#phone').querySelectorAll(selector)].filter(
    isOnShow,
  );

/** The labels and the words in an element, in reading order. */
export function textsIn(element) {
  if (element.ariaHidden === 'true') {
    return [];
  }
  const words = [...element.childNodes]
    .filter(node => node instanceof Text)
    .map(node => node.data)
    .join('');
  return [
    ...[element.ariaLabel, element.placeholder, element.value, words]
      // Icons are letters of a font, from Unicode's private use area.
      .map(text =>
        String(text ?? '')
          .replace(/\p{Co}/gu, '')
          .trim(),
      )
      .filter(Boolean),
    ...[...element.children].flatMap(textsIn),
  ];
}

export const heading = () => onShow('[role=heading]')[0]?.textContent;

export const isLoading = () =>
  onShow('[role=progressbar]:not([aria-valuenow])').length > 0;

function rootState() {
  const {navigation} = window.standIns.app;
  return navigation.isReady() ? navigation.getRootState() : undefined;
}

/** Another person or workspace gets a new navigator, with a new key. */
export const navigatorKey = () => rootState()?.key;

export const currentRoute = () =>
  rootState() && window.standIns.app.navigation.getCurrentRoute().name;

export const currentStack = () =>
  rootState()
    ?.routes.map(({name}) => name)
    .join();

/** Every route that is a screen, and not a navigator of more routes. */
export function registeredRoutes({routeNames, routes} = rootState()) {
  return routeNames.flatMap(name => {
    const nested = routes.find(route => route.name === name)?.state;
    return nested ? registeredRoutes(nested) : name;
  });
}
