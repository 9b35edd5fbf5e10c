import type * as Crashlytics from '@react-native-firebase/crashlytics';
import type {CrashReports, Incident} from '../crashReports';

const STACK_FRAME = /^\s+at .+:\d+:\d+\)?$/;
const ERROR_CLASS = /^[A-Za-z]*Error$/;

/** A message can quote anything that the app has seen, so only the class and the stack frames are kept. */
function withoutMessage(label: string, thrown: unknown) {
  if (!(thrown instanceof Error)) return new Error(label);

  const {name, message, stack = ''} = thrown;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));
  const error = new Error(ERROR_CLASS.test(name) ? `${label}: ${name}` : label);
  error.stack = [`Error: ${error.message}`, ...frames].join('\n');
  return error;
}

function errorFor(incident: Incident) {
  switch (incident.kind) {
    case 'post_failed':
      return new Error(`${incident.kind}: ${incident.status ?? 'no answer'}`);
    case 'print_failed':
      return new Error(`${incident.kind}: ${incident.reason}`);
    default:
      return withoutMessage(incident.kind, incident.error);
  }
}

export function startCrashReports(
  load: () => typeof Crashlytics,
): CrashReports {
  try {
    const {getCrashlytics, recordError} = load();
    const crashlytics = getCrashlytics();

    // Starting Crashlytics installed a handler which uploads each uncaught error's message.
    if (crashlytics.isCrashlyticsCollectionEnabled) {
      const upload = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((thrown, fatal) =>
        upload(withoutMessage('crash', thrown), fatal),
      );
    }
    return {
      record: incident =>
        recordError(crashlytics, errorFor(incident), incident.kind),
    };
  } catch {
    // This build has no Firebase file.
    return {record() {}};
  }
}
