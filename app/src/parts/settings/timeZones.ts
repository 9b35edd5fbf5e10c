import {weakMapMemoize} from '@reduxjs/toolkit';
import {LANGUAGES, type Language} from '@stockslip/core/text/languages';
import {searchText, searchWords} from '@stockslip/core/text/search';
import {rawTimeZones} from '@vvo/tzdb';
import es from 'i18n-iso-countries/langs/es.json';
import zh from 'i18n-iso-countries/langs/zh.json';
import {joinNotes} from '../records/joinNotes';
import {ZONE_PLACES} from './zonePlaces';

const COUNTRIES: Partial<Record<Language, Record<string, string | string[]>>> =
  {es: es.countries, zh: zh.countries};

export const readableZone = (zone: string) =>
  zone.replace(/_/g, ' ').replace(/\//g, ' / ');

/** "UTC+8" or "UTC-3:30", outside summer time. */
function offsetText(minutes: number) {
  const [hours, rest] = [Math.abs(minutes) / 60, Math.abs(minutes) % 60];
  return `UTC${minutes < 0 ? '-' : '+'}${Math.floor(hours)}${rest ? `:${rest}` : ''}`;
}

const UTC = {
  country: undefined,
  group: ['UTC'],
  text: searchText('UTC+0', 'GMT+0', 'Universal', '协调世界时'),
  choice: {value: 'UTC', title: 'UTC', subtitle: 'GMT'},
};

/** Each is described in the user's language, and found in any of the app's. */
const zonesIn = weakMapMemoize((language: Language) => [
  UTC,
  ...rawTimeZones.map(zone => {
    const {name, countryCode, countryName, mainCities, group} = zone;
    const offset = offsetText(zone.rawOffsetInMinutes);
    const countryIn = (tongue: Language) =>
      [COUNTRIES[tongue]?.[countryCode] ?? countryName].flat();
    const places = ZONE_PLACES[name] ?? {};
    return {
      country: countryCode,
      group,
      text: searchText(
        ...[name, ...group].map(readableZone),
        ...mainCities,
        ...LANGUAGES.flatMap(countryIn),
        ...Object.values(places),
        offset,
        offset.replace('UTC', 'GMT'),
      ),
      choice: {
        value: name,
        title: readableZone(name),
        subtitle: joinNotes(
          places[language] ??
            joinNotes(countryIn(language)[0], mainCities.join(', ')),
          offset,
        ),
      },
    };
  }),
]);

/** UTC comes first where it is asked for, and then the zones in the country of the present one. */
export function zonesMatching(
  query: string,
  present: string,
  language: Language,
) {
  const words = searchWords(query);
  const zones = zonesIn(language);
  const home = zones.find(({group}) => group.includes(present));
  const rank = (zone: (typeof zones)[number]) =>
    zone === UTC && words.length > 0
      ? 0
      : zone.country === home?.country
        ? 1
        : 2;
  return zones
    .filter(({text}) => words.every(word => text.includes(word)))
    .sort((a, b) => rank(a) - rank(b))
    .map(({choice}) => choice);
}
