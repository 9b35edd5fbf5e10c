import type {Clock, Devices} from '../devices/devices';

/** Within this, the difference is the network's delay or too small to matter. */
const TOLERANCE_MS = 60_000;

export interface ServerClock extends Clock {
  /** The uncorrected time, for measuring how long something took. The correction may change between two readings. */
  phoneNow(): Date;
}

/** The phone's clock, put right by each of the server's replies, so that a phone set to the wrong day misdates nothing. */
export function serverClock({
  http,
  clock,
}: Pick<Devices, 'http' | 'clock'>): ServerClock {
  let correction = 0;

  http.interceptors.response.use(response => {
    const {date, 'content-type': type} = response.headers;
    if (date && String(type).startsWith('application/json')) {
      const difference = Date.parse(date) - clock.now().getTime();
      correction = Math.abs(difference) > TOLERANCE_MS ? difference : 0;
    }
    return response;
  });

  return {
    now: () => new Date(clock.now().getTime() + correction),
    phoneNow: () => clock.now(),
  };
}
