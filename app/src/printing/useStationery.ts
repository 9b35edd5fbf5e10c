import {useMemo} from 'react';
import {usePrintSettings} from '../features/printSettings/usePrintSettings';
import {useLanguage} from '../hooks/useLanguage';
import {useSession} from '../hooks/useSession';
import {stationeryOf} from './stationery';

export function useStationery() {
  const [{width, header, footer, charset}] = usePrintSettings();
  const {company} = useSession();
  const language = useLanguage();
  return useMemo(
    () => stationeryOf({width, header, footer, charset}, company, language),
    [width, header, footer, charset, company, language],
  );
}
