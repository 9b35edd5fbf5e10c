import type {ReportFigures} from '@stockslip/core/api/reports';
import {
  totalsOf,
  type ReportDefinition,
} from '@stockslip/core/reports/definitions';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {useRowText} from './useRowText';

export function Totals({
  report,
  totals,
}: {
  report: ReportDefinition;
  totals: ReportFigures;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const text = useRowText(report);
  const {headline} = report;
  const others = totalsOf(report).filter(figure => figure !== headline);

  return (
    <Card label={t('reports.totals')}>
      <Text variant="label">
        {t(report.top ? 'reports.totalOfAll' : `reports.figures.${headline}`)}
      </Text>
      <Text variant="figure">
        {text.figure(totals, headline, format.money)}
      </Text>
      {others.length > 0 && <Divider className="my-2.5" />}
      <View className="flex-row flex-wrap gap-y-2">
        {others.map(figure => (
          <View key={figure} className="min-w-[33%] pr-2">
            <Text variant="caption">{t(`reports.figures.${figure}`)}</Text>
            <Text variant="strong" tone={text.tone(totals, figure)}>
              {text.figure(totals, figure)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
