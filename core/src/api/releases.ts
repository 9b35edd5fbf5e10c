import manifest from '../../package.json';
import {Refusal} from '../checks/refusal';

export const RELEASE = manifest.version;

/** Raise it when an earlier app would show or post wrong figures against this server. */
export const OLDEST_APP = '1.4.0';
/** Raise it when this app cannot do its daily work against an earlier server. */
export const OLDEST_SERVER = '1.4.0';

/** The app's release, and the oldest server that it works with. */
export const APP_HEADER = 'stockslip-app';
export const NEEDS_HEADER = 'stockslip-needs';

const partsOf = (release: unknown) =>
  /^(\d+)\.(\d+)\.(\d+)/.exec(String(release))?.slice(1).map(Number) ?? [];

/** False unless both name a release. */
export function isOlder(one: unknown, other: unknown) {
  const others = partsOf(other);
  const gaps = partsOf(one).map((part, at) => part - (others[at] ?? part));
  return (gaps.find(gap => gap !== 0) ?? 0) < 0;
}

/** A caller that names no release is served: it is a program, or an app from before 1.5.0, which has no words for this. */
export function releaseRefusal(headers: Record<string, unknown>) {
  if (isOlder(headers[APP_HEADER], OLDEST_APP))
    return new Refusal(
      'app_too_old',
      `Update the app to ${OLDEST_APP} or later.`,
    );
  if (isOlder(RELEASE, headers[NEEDS_HEADER]))
    return new Refusal('server_too_old', `This server is only ${RELEASE}.`);
  return undefined;
}
