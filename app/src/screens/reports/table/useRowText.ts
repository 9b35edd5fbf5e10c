import {MOST_DAYS_OF_COVER} from '@stockslip/core/losses/salesRate';
import {dec, isZero, ONE, ZERO} from '@stockslip/core/numbers/decimal';
import {
  isRecordSubject,
  kindOf,
  type Figure,
  type RowSubject,
} from '@stockslip/core/reports/columns';
import type {ReportDefinition} from '@stockslip/core/reports/definitions';
import type {ReportFigures, ReportRow} from '@stockslip/core/reports/page';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {useTax} from '../../../hooks/useTax';
import {useDayText} from '../../../parts/reports/usePeriodText';
import {useStockText} from '../../../parts/stock/useStockText';
import type {Tone} from '../../../theme/colors';

const DEBTS: readonly Figure[] = ['receivable', 'payable', 'due'];
const BALANCES: readonly Figure[] = ['opening', 'closing', 'balance'];

/** How a report's rows and totals read. */
export function useRowText({subjects, side}: ReportDefinition) {
  const {t} = useTranslation();
  const format = useFormat();
  const dayText = useDayText();
  const tax = useTax();
  const {withUnit} = useStockText();
  const nobody = t(`reports.nobody.${side ?? 'receivable'}`);
  const onlyRecord = subjects.filter(isRecordSubject).length === 1;

  /** "2.10", or for a pack "48.00 / 24 cartons", and then any discount. */
  function termsOf({
    price,
    pricePer,
    priceWithTax,
    discount,
    unit = '',
  }: ReportRow) {
    if (!price) return [];
    return [
      pricePer && !ONE.eq(pricePer)
        ? t('editor.pricePer', {
            price: format.price(price),
            unit: withUnit(pricePer, unit),
          })
        : format.price(price),
      priceWithTax && tax.includedNote(true),
      discount && !isZero(discount)
        ? t('editor.percentOff', {percent: format.percent(discount)})
        : null,
    ];
  }

  function describe(row: ReportRow, subject: RowSubject, dated: boolean) {
    const isTitle = subject === subjects[0];
    switch (subject) {
      case 'date':
        return (dated || isTitle) && row.date && dayText(row.date);
      case 'document':
        return [
          row.number,
          isTitle &&
            row.type &&
            t(
              row.refund
                ? 'documents.refund'
                : `common.documentTiles.${row.type}`,
            ),
        ];
      case 'product':
        return [
          row.productName,
          onlyRecord && row.productCode,
          onlyRecord && row.unit,
        ];
      case 'reason':
        return row.reason && t(`losses.reasons.${row.reason}`);
      case 'lastSold':
        return row.lastSold
          ? t('losses.soldOn', {
              date: dayText(row.lastSold),
            })
          : t('reports.figures.neverSold');
      case 'price':
        return termsOf(row);
      case 'partner':
        return row.partnerName ?? (side && !row.correction && nobody);
      case 'taxRate':
        return row.taxRateId === null || tax.rateOf(row.taxRateId)
          ? tax.labelOf(row.taxRateId)
          : row.taxRateName;
      default:
        return row[`${subject}Name`];
    }
  }

  const partsOf = (row: ReportRow, subject: RowSubject, dated = true) =>
    [
      subject === subjects[0] && row.correction && t('reports.correction'),
      describe(row, subject, dated),
    ]
      .flat()
      .filter(part => typeof part === 'string');

  const isCredit = (figures: ReportFigures, figure: Figure) =>
    (side ? BALANCES : DEBTS).includes(figure) &&
    dec(figures[figure] ?? ZERO).lt(ZERO);

  return {
    nobody,
    heading: (subject: RowSubject) =>
      subject === 'partner' && side
        ? t(`reports.partners.${side}`)
        : t(`reports.subjects.${subject}`),

    subject: partsOf,
    /** A row's title, and then its details. Its price stands with the figures. */
    subjects: (row: ReportRow, dated: boolean) =>
      subjects
        .filter(subject => subject !== 'price')
        .flatMap(subject => partsOf(row, subject, dated)),

    figure(figures: ReportFigures, figure: Figure, money = format.amount) {
      const value = dec(figures[figure] ?? ZERO);
      if (figure === 'daysOfCover' && value.eq(String(MOST_DAYS_OF_COVER)))
        return `${format.qty(value)}+`;
      if (kindOf(figure) !== 'amount') return format.qty(value);
      return isCredit(figures, figure)
        ? t('reports.credit', {amount: money(value.neg())})
        : money(value);
    },

    tone(figures: ReportFigures, figure: Figure): Tone {
      const value = dec(figures[figure] ?? ZERO);
      if (isZero(value)) return 'muted';
      if (isCredit(figures, figure)) return 'good';
      return value.lt(ZERO) || figure === 'overdue' ? 'bad' : 'ink';
    },
  };
}
