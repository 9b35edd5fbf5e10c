import {dec, ZERO} from '@stockslip/core/numbers/decimal';
import type {Figure} from '@stockslip/core/reports/columns';
import type {ReportName} from '@stockslip/core/reports/definitions';
import type {ReportFigures} from '@stockslip/core/reports/page';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FigureCard} from '../../../components/cards/FigureCard';
import {ListRow} from '../../../components/lists/ListRow';
import {useFormat} from '../../../hooks/useFormat';
import {useChangeNote} from '../../../parts/reports/useChangeNote';

interface Props {
  now: ReportFigures;
  before?: ReportFigures;
  onOpen: (name: ReportName) => void;
}

/** The five figures, each beside what it was in the period before. */
export function Indicators({now, before, onOpen}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const changeNote = useChangeNote();

  const was = (figure: Figure) =>
    before &&
    t('reports.dashboard.was', {amount: format.amount(before[figure] ?? ZERO)});

  function card(figure: Figure, opens: ReportName, wanted?: 'down') {
    const change = changeNote(before?.[figure], now[figure], wanted);
    return {
      label: t(`reports.figures.${figure}`),
      value: format.money(now[figure] ?? ZERO),
      note: change?.text,
      noteTone: change?.tone,
      footnote: was(figure),
      onPress: () => onOpen(opens),
    };
  }

  const sales = dec(now.sales ?? ZERO);
  const margin = sales.gt(ZERO) && {
    note: t('reports.dashboard.margin', {
      percent: format.percent(dec(now.grossProfit ?? ZERO).div(sales), 0),
    }),
    noteTone: undefined,
  };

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
