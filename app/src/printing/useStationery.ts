import {useMemo} from 'react';
import {
  useLetterhead,
  usePrintSettings,
} from '../features/printSettings/usePrintSettings';
import {useLanguage} from '../hooks/useLanguage';
import {useSession} from '../hooks/useSession';
import {stationeryOf} from './stationery';

export function useStationery() {
  const [{width, charset}] = usePrintSettings();
  const [letterhead] = useLetterhead();
  const {company} = useSession();
  const language = useLanguage();
  return useMemo(
    () => stationeryOf({width, charset, ...letterhead}, company, language),
    [width, charset, letterhead, company, language],
  );
}
