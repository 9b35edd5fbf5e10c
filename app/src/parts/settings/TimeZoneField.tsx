import {searchText, searchWords} from '@stockslip/core/text/search';
import {rawTimeZones} from '@vvo/tzdb';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SearchSelect} from '../../components/choices/SearchSelect';
import {useField, type Binding} from '../../components/form/fields';
import {EmptyState} from '../../components/states/EmptyState';

const readable = (zone: string) =>
  zone.replace(/_/g, ' ').replace(/\//g, ' / ');

/** Those in the country of the present zone come first. */
function zonesMatching(query: string, present: string) {
  const words = searchWords(query);
  const home = rawTimeZones.find(({group}) => group.includes(present));
  const found = rawTimeZones.filter(({name, countryName, mainCities}) => {
    const text = searchText(readable(name), countryName, ...mainCities);
    return words.every(word => text.includes(word));
  });
  return [
    ...found.filter(zone => zone.countryCode === home?.countryCode),
    ...found.filter(zone => zone.countryCode !== home?.countryCode),
  ];
}

export function TimeZoneField<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
) {
  const {t} = useTranslation();
  const {value, error, onChange} = useField(binding);

  return (
    <SearchSelect
      label={t('settings.timeZone.label')}
      chosen={readable(String(value))}
      error={error}
      hint={t('settings.timeZone.hint')}
      onChange={onChange}
      search={{
        placeholder: t('settings.timeZone.search'),
        find: query =>
          zonesMatching(query, String(value)).map(zone => ({
            value: zone.name,
            title: readable(zone.name),
            subtitle: `${zone.countryName} · ${zone.mainCities.join(', ')}`,
          })),
        empty: (
          <EmptyState
            icon="earth-outline"
            title={t('settings.timeZone.noMatch')}
            message={t('settings.timeZone.noMatchHint')}
          />
        ),
      }}
    />
  );
}
