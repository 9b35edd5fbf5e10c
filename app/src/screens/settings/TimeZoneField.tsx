import {searchText, searchWords} from '@stockslip/core/text/search';
import {rawTimeZones} from '@vvo/tzdb';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {useField, type Binding} from '../../components/form/fields';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {PickerField} from '../../components/PickerField';
import {SearchField} from '../../components/SearchField';
import {Sheet} from '../../components/Sheet';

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
  const [open, setOpen] = useState(false);
  const label = t('settings.timeZone.label');

  return (
    <>
      <PickerField
        label={label}
        value={readable(String(value))}
        error={error}
        hint={t('settings.timeZone.hint')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={label}
        scroll={false}
        onClose={() => setOpen(false)}
      >
        <ZoneList
          present={String(value)}
          onPick={zone => {
            onChange(zone);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

function ZoneList({
  present,
  onPick,
}: {
  present: string;
  onPick: (zone: string) => void;
}) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <PagedList
      toolbar={
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('settings.timeZone.search')}
        />
      }
      items={zonesMatching(query, present)}
      keyOf={zone => zone.name}
      renderItem={({name, countryName, mainCities}) => (
        <ListRow
          title={readable(name)}
          subtitle={`${countryName} · ${mainCities.join(', ')}`}
          onPress={() => onPick(name)}
        />
      )}
      empty={
        <EmptyState
          icon="earth-outline"
          title={t('settings.timeZone.noMatch')}
          message={t('settings.timeZone.noMatchHint')}
        />
      }
    />
  );
}
