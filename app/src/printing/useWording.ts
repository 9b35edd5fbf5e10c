import {taxNameOf} from '@stockslip/core/company/tax';
import type {Wording} from '@stockslip/core/slips/content';
import type {Language} from '@stockslip/core/text/languages';
import {useMemo} from 'react';
import {useFormat} from '../hooks/useFormat';
import {useSession} from '../hooks/useSession';
import type {Format} from '../locales/format';

export function useWording(language: Language): Wording & {format: Format} {
  const format = useFormat(language);
  const {company} = useSession();
  const {currency} = company;
  const taxName = taxNameOf(company, language);
  return useMemo(
    () => ({language, currency, taxName, format}),
    [language, currency, taxName, format],
  );
}
