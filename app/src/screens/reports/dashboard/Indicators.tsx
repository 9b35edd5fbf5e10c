import {ZERO} from '@stockslip/core/numbers/decimal';
import type {Figure} from '@stockslip/core/reports/columns';
import type {ReportName} from '@stockslip/core/reports/definitions';
import type {ReportFigures} from '@stockslip/core/reports/page';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FigureCard} from '../../../components/cards/FigureCard';
import {ListRow} from '../../../components/lists/ListRow';
import {useFormat} from '../../../hooks/useFormat';
import {useComparedFigures} from '../useComparedFigures';

interface Props {
  now: ReportFigures;
  before?: ReportFigures;
  onOpen: (name: ReportName) => void;
}

/** The five figures, each beside what it was in the period before. */
export function Indicators({now, before, onOpen}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {was, margin, ...compared} = useComparedFigures(now, before);
  const card = (figure: Figure, opens: ReportName, wanted?: 'down') => ({
    ...compared.card(figure, wanted),
    onPress: () => onOpen(opens),
  });

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <FigureCard {...card('sales', 'sales-detail')} />
        <FigureCard {...card('grossProfit', 'product-ranking')} {...margin} />
      </View>
      <View className="flex-row flex-wrap gap-3">
        <FigureCard {...card('receipts', 'sales-collections')} />
        <FigureCard {...card('expenses', 'daily-expenses', 'down')} />
      </View>
      <ListRow
        chevron
        icon="cube-outline"
        title={t('reports.figures.stockValue')}
        subtitle={was('stockValue')}
        value={format.money(now.stockValue ?? ZERO)}
        onPress={() => onOpen('capital-occupancy')}
      />
    </>
  );
}
