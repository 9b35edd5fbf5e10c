import {MOST_LINES} from '@stockslip/core/documents/input';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';

/** Says that the draft has as many lines as it can take. */
export function useFullText() {
  const {t} = useTranslation();
  const format = useFormat();
  return t('editor.full', {most: format.qty(String(MOST_LINES))});
}
