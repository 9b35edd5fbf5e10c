import type {Figure} from '@stockslip/core/reports/columns';
import {
  includesTax,
  totalsOf,
  type ReportDefinition,
} from '@stockslip/core/reports/definitions';
import type {ReportFigures} from '@stockslip/core/reports/page';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from '../../../components/basics/Divider';
import {isLongFigure} from '../../../components/basics/longFigure';
import {Text} from '../../../components/basics/Text';
import {useCramped} from '../../../components/basics/useTextRoom';
import {Card} from '../../../components/cards/Card';
import {DetailRow} from '../../../components/cards/DetailRow';
import {useFormat} from '../../../hooks/useFormat';
import {useTax} from '../../../hooks/useTax';
import {useRowText} from './useRowText';

interface Props {
  report: ReportDefinition;
  totals: ReportFigures;
  /** A control, beside the headline. */
  children?: ReactNode;
}

export function Totals({report, totals, children}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const text = useRowText(report);
  const taxNote = useTax().includedNote(includesTax(report));
  const {headline, top} = report;
  const others = totalsOf(report).filter(figure => figure !== headline);
  const name = t(
    headline === 'amount' ? 'reports.total' : `reports.figures.${headline}`,
  );

  const total = text.figure(totals, headline, format.money);
  const tooLong = useCramped() && isLongFigure(total);
  const stacked = others.some(figure =>
    isLongFigure(text.figure(totals, figure)),
  );

  const minor = (figure: Figure, className: string) => (
    <View key={figure} className={className}>
      <Text variant="caption">{t(`reports.figures.${figure}`)}</Text>
      <Text variant="strong" tone={text.tone(totals, figure)}>
        {text.figure(totals, figure)}
      </Text>
    </View>
  );

  return (
    <Card label={t('reports.totals')}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <View className="shrink">
          <Text variant="label">{top ? t('reports.totalOfAll') : name}</Text>
          <Text variant={tooLong ? 'title' : 'figure'}>{total} </Text>
          {taxNote && <Text variant="caption">{taxNote}</Text>}
        </View>
        {others.length === 1 &&
          others.map(figure => minor(figure, 'ml-auto items-end'))}
        {children}
      </View>
      {others.length > 1 && (
        <>
          <Divider className="my-2.5" />
          {stacked ? (
            others.map(figure => (
              <DetailRow
                key={figure}
                label={t(`reports.figures.${figure}`)}
                value={text.figure(totals, figure)}
                tone={text.tone(totals, figure)}
              />
            ))
          ) : (
            <View className="flex-row flex-wrap gap-y-2">
              {others.map(figure =>
                minor(
                  figure,
                  others.length === 4 ? 'min-w-[50%] pr-3' : 'min-w-[33%] pr-3',
                ),
              )}
            </View>
          )}
        </>
      )}
    </Card>
  );
}
