import {useMemo} from 'react';
import {
  useLetterhead,
  usePrintSettings,
} from '../features/printSettings/usePrintSettings';
import {useLanguage} from '../hooks/useLanguage';
import {useSession} from '../hooks/useSession';
import {pageSetupOf} from './pageSetup';

export function usePageSetup() {
  const [{width, charset}] = usePrintSettings();
  const [letterhead] = useLetterhead();
  const {company} = useSession();
  const language = useLanguage();
  return useMemo(
    () => pageSetupOf({width, charset, ...letterhead}, company, language),
    [width, charset, letterhead, company, language],
  );
}
