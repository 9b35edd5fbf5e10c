import {taxNameOf} from '@stockslip/core/company/tax';
import {dec} from '@stockslip/core/numbers/decimal';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useLists} from '../sync/useLists';
import {useFormat} from './useFormat';
import {useLanguage} from './useLanguage';
import {useSession} from './useSession';

/** The company's tax: whether it has any, what it is called, and its rates. */
export function useTax() {
  const {t} = useTranslation();
  const format = useFormat();
  const {taxRates} = useLists();
  const name = taxNameOf(useSession().company, useLanguage());

  return useMemo(() => {
    const highestFirst = [...taxRates].sort((a, b) =>
      dec(b.percent).cmp(a.percent),
    );
    const rates = highestFirst.filter(({active}) => active);
    const rateOf = (id?: string | null) =>
      taxRates.find(rate => rate.id === id);
    const percentText = (percent: string) =>
      format.percent(dec(percent).times('0.01'), 3);
    return {
      on: rates.length > 0,
      name,
      /** Those that can be chosen. */
      rates,
      inactiveRates: highestFirst.filter(({active}) => !active),
      rateOf,
      percentText,
      /** Such as "Standard 20%", or "No VAT". A name that already holds a percent stands alone. */
      labelOf(id?: string | null) {
        const rate = rateOf(id);
        if (!rate) return t('tax.noRate', {tax: name});
        return rate.name.includes('%')
          ? rate.name
          : `${rate.name} ${percentText(rate.percent)}`;
      },
    };
  }, [taxRates, name, format, t]);
}
