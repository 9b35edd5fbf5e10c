import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SearchSelect} from '../../components/choices/SearchSelect';
import {useField, type Binding} from '../../components/form/fields';
import {EmptyState} from '../../components/states/EmptyState';
import {useLanguage} from '../../hooks/useLanguage';
import {readableZone, zonesMatching} from './timeZones';

export function TimeZoneField<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {value, error, onChange} = useField(binding);

  return (
    <SearchSelect
      label={t('settings.timeZone.label')}
      chosen={readableZone(String(value))}
      error={error}
      hint={t('settings.timeZone.hint')}
      onChange={onChange}
      search={{
        placeholder: t('settings.timeZone.search'),
        find: query => zonesMatching(query, String(value), language),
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
