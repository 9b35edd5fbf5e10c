/** An old phone does not know the zones named since Android 7, so each maps to an older zone with the same time. */
const OLDER_NAMES = new Map([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Argentina/Ushuaia'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Punta_Arenas', 'America/Argentina/Ushuaia'],
  ['Asia/Atyrau', 'Asia/Aqtau'],
  ['Asia/Famagusta', 'Asia/Nicosia'],
  ['Asia/Qostanay', 'Asia/Aqtobe'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Europe/Saratov', 'Europe/Samara'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

/** The name under which this device knows a zone. Given undefined, Intl takes the device's own. */
export function knownZone(timeZone: string | undefined): string | undefined {
  if (timeZone === undefined) return undefined;
  try {
    new Intl.DateTimeFormat('en-US', {timeZone});
    return timeZone;
  } catch {
    return knownZone(OLDER_NAMES.get(timeZone));
  }
}
