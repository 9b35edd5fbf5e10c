import {useMemo} from 'react';
import {
  useLetterhead,
  usePrintSettings,
} from '../features/printSettings/usePrintSettings';
import {useLanguage} from '../hooks/useLanguage';
import {useSession} from '../hooks/useSession';
import {pageSetupOf} from './pageSetup';
import {usePrintsByDialog} from './usePrintsByDialog';

export function usePageSetup() {
  const [{width, charset}] = usePrintSettings();
  const [letterhead] = useLetterhead();
  const {company} = useSession();
  const byDialog = usePrintsByDialog();
  const language = useLanguage();
  return useMemo(
    () =>
      pageSetupOf({width, charset, byDialog, ...letterhead}, company, language),
    [width, charset, byDialog, letterhead, company, language],
  );
}
