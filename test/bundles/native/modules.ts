// Every native module in the build. The bundle fails if it asks for another, as it would on a phone.
import {randomBytes, randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';
import * as permissions from '../../fakes/permissions';
import {Platform} from '../../fakes/reactNative';
import {createBluetooth} from './bluetooth';
import {createNetwork} from './network';
import {WINDOW} from './views';

/** These draw, animate or make a sound, so nothing that they do can be seen here. */
const IGNORED = [
  'AccessibilityInfo',
  'AccessibilityManager',
  'ImageLoader',
  'ImageResizer',
  'KeyboardObserver',
  'ModalManager',
  'NativeAnimatedModule',
  'NativeAnimatedTurboModule',
  'RNCameraKitModule',
  'RNCDatePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
  'RNCTimePicker',
  'RNGestureHandlerModule',
  'RNSModule',
  'SoundManager',
  'StatusBarManager',
];

/** The methods that are not given do nothing. */
const partial = (methods = {}) =>
  new Proxy(
    {getConstants: () => ({}), ...methods},
    {get: (given, name) => (name in given ? given[name] : () => {})},
  );

const constants = values => ({getConstants: () => values});

/** The globals through which a bundle reaches the phone. */
export function nativeGlobals({system, storage, views, timers, emit, stopped}) {
  const {OS, Version} = Platform;
  const [languageCode, countryCode] = system.locale.split('-');

  const modules = {
    ...Object.fromEntries(IGNORED.map(name => [name, {}])),
    ...createNetwork(OS, emit, stopped),
    ...createBluetooth(OS, emit),
    ...storage.modules,
    NativeReactNativeFeatureFlagsCxx: {},
    NativeDOMCxx: views.dom,
    NativeMicrotasksCxx: {queueMicrotask},
    NativeIdleCallbacksCxx: {
      requestIdleCallback: timers.setTimeout,
      cancelIdleCallback: timers.clearTimeout,
    },
    PlatformConstants: constants({
      Version,
      osVersion: '18.0',
      reactNativeVersion: {major: 0, minor: 86, patch: 3},
    }),
    DeviceInfo: constants({Dimensions: {window: WINDOW, screen: WINDOW}}),
    SourceCode: constants({scriptURL: 'file:///main.jsbundle'}),
    AppState: constants({initialAppState: 'active'}),
    Appearance: {getColorScheme: () => 'light'},
    [OS === 'ios' ? 'LinkingManager' : 'IntentAndroid']: {
      getInitialURL: async () => null,
    },
    ExceptionsManager: {
      reportException: ({message}) => system.faults.add(message),
    },
    DeviceEventManager: {
      invokeDefaultBackPressHandler: () => (system.leftByBack = true),
    },
    RNCSafeAreaContext: constants({
      initialWindowMetrics: {
        frame: {x: 0, y: 0, ...WINDOW},
        insets: {top: 24, right: 0, bottom: 16, left: 0},
      },
    }),
    RNGetRandomValues: {
      getRandomBase64: length => randomBytes(length).toString('base64'),
    },
    RNLocalize: {
      getLocales: () => [
        {languageCode, countryCode, languageTag: system.locale},
      ],
      getCountry: () => countryCode,
      getCurrencies: () => ['USD'],
      getTimeZone: () => 'UTC',
    },
    RNPermissions: permissions,
    RNBackgroundTimer: {
      setTimeout: (id, ms) =>
        void setTimeout(() => emit('backgroundTimer.timeout', id), ms),
    },
  };

  return {
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    nativeFabricUIManager: views.uiManager,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: Object.fromEntries(
      Object.entries(modules).map(([name, given]) => [name, partial(given)]),
    ),
    __OPSQLiteProxy: storage.sqlite,
    // There is no UI thread, so worklets never run.
    __workletsModuleProxy: new Proxy({}, {get: () => () => ({})}),
    __reanimatedModuleProxy: partial(),
    expo: {
      EventEmitter,
      NativeModule: EventEmitter,
      SharedObject: EventEmitter,
      SharedRef: EventEmitter,
      uuidv4: randomUUID,
      getViewConfig: () => ({validAttributes: {}, directEventTypes: {}}),
      modules: {
        ExpoAsset: {},
        ExpoImage: {},
        ExponentImagePicker: {},
        FileSystem: storage.fileSystem,
        ExpoHaptics: {
          impactAsync: async () => system.buzzes.push('accepted'),
          notificationAsync: async () => system.buzzes.push('refused'),
        },
        ExpoKeepAwake: {
          activate: async tag => system.keptAwake.add(tag),
          deactivate: async tag => system.keptAwake.delete(tag),
        },
      },
    },
  };
}
