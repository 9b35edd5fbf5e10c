import {weakMapMemoize} from '@reduxjs/toolkit';
import {CURRENCIES, isCurrency} from '@stockslip/core/numbers/currencies';
import type {Language} from '@stockslip/core/text/languages';
import {searchText, searchWords} from '@stockslip/core/text/search';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SearchSelect} from '../../components/choices/SearchSelect';
import {useField, type Binding} from '../../components/form/fields';
import {EmptyState} from '../../components/states/EmptyState';
import {useLanguage} from '../../hooks/useLanguage';

/** Hermes has no Intl.DisplayNames, so the name is cut from "1 US dollar". */
function nameOf(currency: string, language: Language) {
  const name = new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
  })
    .format(1)
    .replace('1', '')
    .trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
}

const currenciesIn = weakMapMemoize((language: Language) =>
  [...CURRENCIES].map(([code, {name, native}]) => {
    const title = nameOf(code, language);
    const text = searchText(code, title, name, native);
    return {text, choice: {value: code, title, subtitle: code}};
  }),
);

function currenciesMatching(query: string, language: Language) {
  const words = searchWords(query);
  return currenciesIn(language)
    .filter(({text}) => words.every(word => text.includes(word)))
    .map(({choice}) => choice);
}

export function CurrencyField<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {value, error, onChange} = useField(binding);
  const code = String(value);
  const known = isCurrency(code);

  return (
    <SearchSelect
      label={t('settings.company.currency')}
      chosen={known ? `${nameOf(code, language)} · ${code}` : code}
      placeholder={t('common.choose')}
      error={error}
      hint={
        known || !code
          ? t('records.currency.hint')
          : t('records.currency.unknown', {code})
      }
      onChange={onChange}
      search={{
        placeholder: t('records.currency.search'),
        find: query => currenciesMatching(query, language),
        empty: (
          <EmptyState
            icon="cash-outline"
            title={t('records.currency.noMatch')}
            message={t('records.currency.noMatchHint')}
          />
        ),
      }}
    />
  );
}
