import {useTranslation} from 'react-i18next';
import {selectTroubled} from '../../../features/waiting/selectors';
import {useAppSelector} from '../../../store/hooks';

/** The device counts a refused document and the books do not, so a settlement will differ by it. */
export function useUnpostedText() {
  const {t} = useTranslation();
  const count = useAppSelector(selectTroubled).length;
  return count > 0 && t('settleVan.unposted', {count});
}
