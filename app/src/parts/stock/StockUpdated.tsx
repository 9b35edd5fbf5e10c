import type {StockLevel} from '@stockslip/core/records/stock';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {useAgo} from '../records/useAgo';

export function StockUpdated({levels}: {levels: StockLevel[]}) {
  const {t} = useTranslation();
  const when = useAgo(
    levels
      .map(level => level.updatedAt)
      .sort()
      .at(-1),
  );
  if (!when) return null;
  return (
    <Text variant="caption" className="shrink py-2">
      {t('stock.updated', {when})}
    </Text>
  );
}
