import {useNavigation} from '@react-navigation/native';
import type {Warning, WarningKind} from '@stockslip/core/warnings/warnings';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/basics/Badge';
import type {IconName} from '../../components/basics/Icon';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {useStockText} from '../../parts/stock/useStockText';
import type {Tone} from '../../theme/colors';

const looks: Record<WarningKind, {icon: IconName; tone: Tone}> = {
  low_stock: {icon: 'trending-down', tone: 'caution'},
  over_stock: {icon: 'trending-up', tone: 'accent'},
  overdue: {icon: 'time-outline', tone: 'bad'},
};

export function WarningRow({warning}: {warning: Warning}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const {unitOf} = useStockText();
  const {kind, refId: id, figure, limit} = warning;
  const {icon, tone} = looks[kind];
  const row = {
    icon,
    iconTone: tone,
    title: warning.name,
    badge: <Badge label={t(`warnings.kinds.${kind}`)} tone={tone} />,
  };

  return kind === 'overdue' ? (
    <ListRow
      {...row}
      subtitle={t('warnings.unpaid', {
        count: Number(limit),
        amount: format.money(figure),
      })}
      onPress={() => navigation.navigate('PartnerDetail', {id})}
    />
  ) : (
    <ListRow
      {...row}
      subtitle={t(
        kind === 'low_stock' ? 'warnings.minimum' : 'warnings.maximum',
        {limit: format.qty(limit)},
      )}
      value={format.qty(figure)}
      valueNote={unitOf(figure, warning.unit ?? '')}
      onPress={() => navigation.navigate('ProductDetail', {id})}
    />
  );
}
