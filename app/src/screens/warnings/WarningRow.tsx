import {nameWithSpec} from '@stockslip/core/slips/lineBlocks';
import type {Warning} from '@stockslip/core/warnings/warnings';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/basics/Badge';
import {Button} from '../../components/buttons/Button';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {useReminder} from '../../parts/bills/useReminder';
import {useStockText} from '../../parts/stock/useStockText';
import {ExpiringWarning} from './ExpiringWarning';
import {useLimitText} from './useLimitText';
import {isAboutMargin, warningLooks} from './warningLooks';

interface Props {
  warning: Warning;
  onPress: () => void;
}

export function WarningRow({warning, onPress}: Props) {
  const {t} = useTranslation();
  const limitText = useLimitText();
  const format = useFormat();
  const {unitOf} = useStockText();
  const reminderOf = useReminder();
  const {kind, figure, limit} = warning;
  const {icon, tone} = warningLooks[kind];
  const row = {
    icon,
    iconTone: tone,
    title: nameWithSpec(warning),
    onPress,
    badge: <Badge label={t(`warnings.kinds.${kind}`)} tone={tone} />,
  };

  if (kind === 'expiring')
    return <ExpiringWarning warning={warning} onPress={onPress} />;

  if (isAboutMargin(warning))
    return (
      <ListRow
        {...row}
        subtitle={limitText(warning)}
        value={format.price(figure)}
        valueNote={t(
          kind === 'cost_rise' ? 'margins.nowPer' : 'margins.soldPer',
          {unit: warning.unit},
        )}
      />
    );

  return kind === 'overdue' ? (
    <Card flush>
      <ListRow
        bare
        {...row}
        subtitle={t('warnings.unpaid', {
          count: Number(limit),
          amount: format.money(figure),
        })}
      />
      <Button
        {...reminderOf({id: warning.refId, name: warning.name})}
        variant="secondary"
        className="mx-3.5 mb-3.5"
      />
    </Card>
  ) : (
    <ListRow
      {...row}
      subtitle={limitText(warning)}
      value={format.qty(figure)}
      valueNote={unitOf(figure, warning.unit ?? '')}
    />
  );
}
