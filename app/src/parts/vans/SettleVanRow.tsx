import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/lists/ListRow';
import {useAppNavigation} from '../../navigation/types';
import {useVans} from './useVans';

/** The way to settling, for those who have a van to settle. */
export function SettleVanRow() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const names = new Set(useVans().toSettle.map(van => van.warehouse.name));
  if (names.size === 0) return null;
  return (
    <ListRow
      chevron
      icon="bus-outline"
      title={t('settleVan.title')}
      subtitle={[...names].join(', ')}
      onPress={() => navigate('SettleVan')}
    />
  );
}
