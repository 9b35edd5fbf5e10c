import type {Wording} from '@stockslip/core/slips/content';
import type {Language} from '@stockslip/core/text/languages';
import {useMemo} from 'react';
import {useFormat} from '../hooks/useFormat';
import {useSession} from '../hooks/useSession';

export function useWording(language: Language): Wording {
  const format = useFormat();
  const {currency} = useSession().company;
  return useMemo(
    () => ({language, currency, format}),
    [language, currency, format],
  );
}
