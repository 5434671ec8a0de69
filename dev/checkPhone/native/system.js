import {randomBytes} from 'node:crypto';
import {EVENT_SOURCE, ignoring} from './ignoring.js';
import {SAFE_AREA, WINDOW} from './layout.js';

export const ANDROID_API_LEVEL = 35;

const SYSTEMS = {
  ios: {systemName: 'iOS', osVersion: '18.0', interfaceIdiom: 'phone'},
  android: {Version: ANDROID_API_LEVEL, Release: '15', uiMode: 'normal'},
};
const LOCALE = {
  languageCode: 'en',
  countryCode: 'US',
  languageTag: 'en-US',
  isRTL: false,
};

// Some libraries read a constant straight off its module.
const constants = values => ({...values, getConstants: () => values});

/** A phone in English and light mode, with the app in front. */
export function createSystemModules({platform, engine, onFault}) {
  const display = {...WINDOW, scale: 3, fontScale: 1};

  return {
    PlatformConstants: constants({
      ...SYSTEMS[platform],
      isTesting: false,
      reactNativeVersion: {major: 0, minor: 86, patch: 3},
    }),
    // With no answers from here, each flag keeps its default.
    NativeReactNativeFeatureFlagsCxx: {},
    SourceCode: constants({scriptURL: 'file:///app/main.jsbundle'}),
    DeviceInfo: constants({
      Dimensions: {window: display, screen: display},
      isEdgeToEdge: true,
    }),
    RNCSafeAreaContext: constants({initialWindowMetrics: SAFE_AREA}),
    I18nManager: constants({isRTL: false, doLeftAndRightSwapInRTL: true}),
    NativeMicrotasksCxx: {
      queueMicrotask: callback => queueMicrotask(() => engine.run(callback)),
    },
    ExceptionsManager: {
      reportException: ({message, extraData}) =>
        onFault(`${message}\n${extraData?.rawStack ?? ''}`),
    },
    AppState: {
      ...EVENT_SOURCE,
      ...constants({initialAppState: 'active'}),
      getCurrentAppState: onAnswer =>
        engine.runSoon(onAnswer, {app_state: 'active'}),
    },
    Appearance: {...EVENT_SOURCE, getColorScheme: () => 'light'},
    StatusBarManager: {
      ...constants({HEIGHT: SAFE_AREA.insets.top}),
      ...ignoring(
        'setStyle',
        'setHidden',
        'setColor',
        'setTranslucent',
        'setNetworkActivityIndicatorVisible',
      ),
    },
    RNLocalize: {
      getLocales: () => [LOCALE],
      getCountry: () => LOCALE.countryCode,
      getCurrencies: () => ['USD'],
      getTimeZone: () => 'UTC',
    },
    RNGetRandomValues: {
      getRandomBase64: length => randomBytes(length).toString('base64'),
    },
    // Image only asks that it exists.
    ImageLoader: {},

    ...(platform === 'ios' && {
      LinkingManager: {...EVENT_SOURCE, getInitialURL: async () => null},
      KeyboardObserver: EVENT_SOURCE,
      AccessibilityManager: ignoring('announceForAccessibility'),
    }),

    ...(platform === 'android' && {
      IntentAndroid: {getInitialURL: async () => null},
      SoundManager: ignoring('playTouchSound'),
      AccessibilityInfo: ignoring('announceForAccessibility'),
    }),
  };
}
