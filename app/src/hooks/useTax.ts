import {taxNameOf} from '@stockslip/core/company/tax';
import {highestFirst} from '@stockslip/core/documents/tax';
import type {LineRate} from '@stockslip/core/drafts/draft';
import {percentText, rateText, taxText} from '@stockslip/core/slips/taxRows';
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
    const all = highestFirst(taxRates);
    const rates = all.filter(({active}) => active);
    const on = rates.length > 0;
    const rateOf = (id?: string | null) =>
      taxRates.find(rate => rate.id === id);
    /** Such as "Standard 20%", or "No VAT". */
    const rateLabel = (rate?: {name: string; percent: string} | null) =>
      rate ? rateText(rate, {format}) : t('tax.noRate', {tax: name});
    return {
      on,
      name,
      /** Those that can be chosen. */
      rates,
      inactiveRates: all.filter(({active}) => !active),
      rateOf,
      percentText: (percent: string) => percentText(percent, {format}),
      rateLabel,
      /** What a draft's line says of its rate: nothing, in a company without tax. */
      lineLabel(rate: LineRate | null) {
        if (rate) return taxText(rate, {format, taxName: name});
        return on ? rateLabel(null) : undefined;
      },
      /** Such as "incl. VAT". */
      includedNote: (included?: boolean) =>
        on && included !== undefined
          ? t(included ? 'tax.priceWith' : 'tax.priceWithout', {tax: name})
          : undefined,
      labelOf: (id?: string | null) => rateLabel(rateOf(id)),
    };
  }, [taxRates, name, format, t]);
}
