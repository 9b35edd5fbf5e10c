import {isZero, ZERO} from '@stockslip/core/numbers/decimal';
import type {ReportDefinition} from '@stockslip/core/reports/definitions';
import type {ReportRow} from '@stockslip/core/reports/page';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isLongFigure} from '../../../components/basics/longFigure';
import {Text} from '../../../components/basics/Text';
import {Tap} from '../../../components/buttons/Tap';
import {joinNotes} from '../../../parts/records/joinNotes';
import {classes} from '../../../theme/classes';
import {withoutColumn, type TableColumn} from './columns';
import {useRowText} from './useRowText';

interface Props {
  report: ReportDefinition;
  columns: TableColumn[];
  row: ReportRow;
  /** False where every row has the same date. */
  dated: boolean;
  last: boolean;
  onPress?: () => void;
}

/** Where only the debt of customers has a column, a supplier would be listed as owing nothing. */
const leadsWithPayable = (columns: TableColumn[], row: ReportRow) =>
  columns.length === 1 &&
  columns[0]?.figure === 'receivable' &&
  isZero(row.receivable ?? ZERO) &&
  ZERO.lt(row.payable ?? ZERO);

export function TableRow({report, columns, row, dated, last, onPress}: Props) {
  const {t} = useTranslation();
  const text = useRowText(report);
  const [title, ...details] = text.subjects(row, dated);
  const weOwe = leadsWithPayable(columns, row);
  const others = withoutColumn(report, columns).filter(
    figure => !weOwe && !isZero(row[figure] ?? ZERO),
  );
  const price = joinNotes(...text.subject(row, 'price'));
  const spoken = report.figures.map(
    figure => `${t(`reports.figures.${figure}`)} ${text.figure(row, figure)}`,
  );
  if (price) spoken.push(`${text.heading('price')} ${price}`);

  const content = (
    <>
      <View className="flex-row flex-wrap items-baseline justify-end">
        <Text
          variant="strong"
          numberOfLines={2}
          className={
            isLongFigure(text.figure(row, report.headline))
              ? 'w-full'
              : 'flex-1'
          }
        >
          {title}
        </Text>
        {weOwe && (
          <Text variant="strong" className="pl-3 text-right">
            {t('partners.inBrief.payable.owed', {
              amount: text.figure(row, 'payable'),
            })}
          </Text>
        )}
        {!weOwe &&
          columns.map(({figure, width}) => (
            <Text
              key={figure}
              variant={figure === report.headline ? 'strong' : 'caption'}
              tone={text.tone(row, figure)}
              className="pl-3 text-right"
              style={columns.length > 1 && {minWidth: width}}
            >
              {text.figure(row, figure)}
            </Text>
          ))}
      </View>
      {details.length > 0 && (
        <Text variant="caption" numberOfLines={2}>
          {details.join(' · ')}
        </Text>
      )}
      {(others.length > 0 || Boolean(price)) && (
        <View className="flex-row flex-wrap gap-x-3 gap-y-0.5">
          {price ? (
            <Text variant="caption">
              {text.heading('price')}{' '}
              <Text variant="caption" tone="ink">
                {price}
              </Text>
            </Text>
          ) : null}
          {others.map(figure => (
            <Text key={figure} variant="caption">
              {t(`reports.figures.${figure}`)}{' '}
              <Text variant="caption" tone={text.tone(row, figure)}>
                {text.figure(row, figure)}
              </Text>
            </Text>
          ))}
        </View>
      )}
    </>
  );

  const box = {
    'aria-label': [title, ...details, ...spoken].join(', '),
    className: classes(
      'gap-0.5 border-x border-b border-line bg-surface px-3.5 py-3',
      last && 'rounded-b-card',
    ),
  };
  return onPress ? (
    <Tap {...box} onPress={onPress}>
      {content}
    </Tap>
  ) : (
    <View {...box} accessible role="group">
      {content}
    </View>
  );
}
