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

/** They end with the app, and wait while it is paused. */
function createTimers(stopped: AbortSignal) {
  const due = new Map();
  let paused = false;

  const timer =
    start =>
    (work, ms, ...args) => {
      const id = Number(
        start(() => {
          if (stopped.aborted) clearTimeout(id);
          else if (paused) due.set(id, () => work(...args));
          else work(...args);
        }, ms),
      );
      return id;
    };
  function clear(id) {
    clearTimeout(id);
    due.delete(id);
  }

  return {
    timers: {
      setTimeout: timer(setTimeout),
      setInterval: timer(setInterval),
      requestAnimationFrame: work =>
        timer(setTimeout)(() => work(performance.now()), 16),
      clearTimeout: clear,
      clearInterval: clear,
      cancelAnimationFrame: clear,
    },
    pause(now: boolean) {
      paused = now;
      if (paused) return;
      due.forEach(work => work());
      due.clear();
    },
  };
}

/** Starts a release bundle as the native side does. */
export function launch(platform, {system, storage, views}) {
  const running = new AbortController();
  const stopped = running.signal;
  const {timers, pause} = createTimers(stopped);
  const callable = {};

  const emit = (event, details?) =>
    stopped.aborted || callable.RCTDeviceEventEmitter().emit(event, details);

  const context = hermesContext(
    {
      ...timers,
      ...nativeGlobals({system, storage, views, timers, emit, stopped}),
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
    goTo(state: 'background' | 'active') {
      emit('appStateDidChange', {app_state: state});
      // iOS lets an app that asks for it finish its work.
      pause(platform === 'android' && state === 'background');
    },
  };
}
