import {dec, isZero, ZERO} from '@stockslip/core/numbers/decimal';
import type {ReportName} from '@stockslip/core/reports/definitions';
import {wholeMonthsIn, type Period} from '@stockslip/core/reports/periods';
import type {StatementLine} from '@stockslip/core/reports/profitStatement';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {Tap} from '../../../components/buttons/Tap';
import {Card} from '../../../components/cards/Card';
import {useFormat} from '../../../hooks/useFormat';
import {useWidth} from '../../../hooks/useWidth';
import {useAppNavigation} from '../../../navigation/types';
import {usePeriodText} from '../../../parts/reports/usePeriodText';
import {classes} from '../../../theme/classes';
import {columnWidth, LEAST_NAME_WIDTH} from '../table/columns';
import {LossesSheet} from './LossesSheet';

/** The report that lists what a line is made of. */
const OPENS: Partial<Record<StatementLine['figure'], ReportName>> = {
  sales: 'sales-detail',
  cost: 'sales-detail',
  grossProfit: 'product-ranking',
  otherIncome: 'other-income',
  expenses: 'expense-detail',
};

/** Room for a period's heading, in digits. */
const LEAST_DIGITS = 8;
const BORDERS_AND_PADDING = 2 * (1 + 14);
const ROW = 'flex-row flex-wrap items-center justify-end px-3.5 py-3';

interface LineProps {
  line: StatementLine;
  period: Period;
  width: number;
  /** The name has a line of its own, above the figures. */
  stacked: boolean;
}

function Line({
  line: {figure, category, now, before},
  period,
  width,
  stacked,
}: LineProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [choosing, setChoosing] = useState(false);
  const isProfit = figure === 'grossProfit' || figure === 'netProfit';
  const name =
    category?.name ??
    t(figure === 'cost' ? 'reports.costOfSales' : `reports.figures.${figure}`);
  const variant = isProfit ? 'strong' : category ? 'caption' : 'body';
  const isLoss = isProfit && dec(now).lt(ZERO);

  const content = (
    <>
      <Text
        variant={variant}
        className={classes(stacked ? 'w-full' : 'flex-1', category && 'pl-3')}
      >
        {name}
      </Text>
      <Text
        variant={variant}
        tone={isLoss ? 'bad' : isZero(now) ? 'muted' : undefined}
        className="text-right"
        style={{minWidth: width}}
      >
        {format.amount(now)}
      </Text>
      <Text variant="caption" className="text-right" style={{minWidth: width}}>
        {format.amount(before)}
      </Text>
    </>
  );
  const box = {
    'aria-label': `${name} ${format.amount(now)}, ${t('reports.dashboard.was', {amount: format.amount(before)})}`,
    className: classes(
      ROW,
      !category && 'border-t border-line',
      isProfit && 'bg-canvas',
    ),
  };
  const opens = OPENS[figure];

  if (figure === 'stockLosses') {
    return (
      <>
        <Tap {...box} onPress={() => setChoosing(true)}>
          {content}
        </Tap>
        <LossesSheet
          visible={choosing}
          period={period}
          onClose={() => setChoosing(false)}
        />
      </>
    );
  }
  return opens ? (
    <Tap
      {...box}
      onPress={() =>
        navigation.push('Report', {
          name: opens,
          ...period,
          filters: category && {categoryId: category.id},
        })
      }
    >
      {content}
    </Tap>
  ) : (
    <View {...box} accessible role="group">
      {content}
    </View>
  );
}

interface Props {
  lines: StatementLine[];
  period: Period;
  earlier: Period;
}

export function StatementTable({lines, period, earlier}: Props) {
  const format = useFormat();
  const periodText = usePeriodText();
  const {fontScale} = useWindowDimensions();
  const {width: room, onLayout} = useWidth();

  const lengths = lines.flatMap(({now, before}) =>
    [now, before].map(figure => format.amount(figure).length),
  );
  const width = columnWidth(Math.max(LEAST_DIGITS, ...lengths), fontScale);
  const stacked =
    room > 0 &&
    room - BORDERS_AND_PADDING - 2 * width < LEAST_NAME_WIDTH * fontScale;

  function headingOf(dates: Period) {
    const ends = new Set(
      [dates.from, dates.to].map(day => format.monthYear(day)),
    );
    const text = wholeMonthsIn(dates)
      ? [...ends].join(' – ')
      : periodText(dates);
    return text.replace(' – ', '–\n');
  }

  return (
    <View onLayout={onLayout}>
      <Card flush>
        <View className={ROW}>
          {[period, earlier].map((dates, at) => (
            <Text
              key={at}
              variant="small"
              tone={at ? 'muted' : 'accent'}
              className="text-right"
              style={{width}}
            >
              {headingOf(dates)}
            </Text>
          ))}
        </View>
        {lines.map(line => (
          <Line
            key={line.figure + line.category?.id}
            line={line}
            period={period}
            width={width}
            stacked={stacked}
          />
        ))}
      </Card>
    </View>
  );
}
