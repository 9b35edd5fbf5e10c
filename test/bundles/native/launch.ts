import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {Script} from 'node:vm';
import {name as appName} from '../../../app/app.json';
import {hermesContext} from '../../support/hermes';
import {nativeGlobals} from './modules';

const ERROR_LEVEL = 3;
const scripts = {};

function bundleFor(platform) {
  if (!process.env.BUNDLES)
    throw new Error('Set BUNDLES to the folder with android.js and ios.js.');
  const filename = join(process.env.BUNDLES, `${platform}.js`);
  return (scripts[platform] ??= new Script(readFileSync(filename, 'utf8'), {
    filename,
  }));
}

function createTimers(areStopped: () => boolean) {
  const timer =
    start =>
    (work, ms, ...args) => {
      const id = start(
        () => (areStopped() ? clearTimeout(id) : work(...args)),
        ms,
      );
      return Number(id);
    };
  return {
    setTimeout: timer(setTimeout),
    setInterval: timer(setInterval),
    requestAnimationFrame: work =>
      timer(setTimeout)(() => work(performance.now()), 16),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  };
}

/** Starts a release bundle as the native side does. */
export function launch(platform, {system, storage, views}) {
  const running = new AbortController();
  const stopped = running.signal;
  let paused = false;
  const timers = createTimers(() => paused || stopped.aborted);
  const callable = {};

  const emit = (event, details?) =>
    stopped.aborted || callable.RCTDeviceEventEmitter().emit(event, details);

  const context = hermesContext(
    {
      ...timers,
      ...nativeGlobals({system, storage, views, timers, emit, stopped}),
      // So that the fakes' bytes pass for the app's own.
      Uint8Array,
      ArrayBuffer,
      HermesInternal: {hasPromise: () => true},
      RN$registerCallableModule: (name, get) => (callable[name] = get),
      nativePerformanceNow: () => performance.now(),
      nativeLoggingHook(message, level) {
        if (level >= ERROR_LEVEL) system.faults.add(message);
      },
    },
    system.unknownZones,
  );
  bundleFor(platform).runInContext(context);
  context.RN$AppRegistry.runApplication(appName, {rootTag: 1, fabric: true});

  return {
    emit,
    stop: () => running.abort(),
    leave() {
      emit('appStateDidChange', {app_state: 'background'});
      // iOS lets an app that asks for it finish its work.
      paused = platform === 'android';
    },
  };
}
