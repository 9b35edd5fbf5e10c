import type {ReportRow} from '@stockslip/core/api/reports';
import type {ReportDefinition} from '@stockslip/core/reports/definitions';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tap} from '../../../components/Tap';
import {Text} from '../../../components/Text';
import {classes} from '../../../theme/classes';
import {Cells} from './Cells';
import type {TableLayout} from './layout';
import {useRowText} from './useRowText';

interface Props {
  report: ReportDefinition;
  layout: TableLayout;
  row: ReportRow;
  last: boolean;
  onPress?: () => void;
}

export function TableRow({report, layout, row, last, onPress}: Props) {
  const {t} = useTranslation();
  const text = useRowText(report);
  const [title, ...details] = text.subjects(row);
  const figures = report.figures.map(
    figure => `${t(`reports.figures.${figure}`)} ${text.figure(row, figure)}`,
  );

  const box = {
    'aria-label': [title, ...details, ...figures].join(', '),
    className: classes(
      'justify-center gap-0.5 border-x border-b border-line bg-surface px-3.5 py-2.5',
      last && 'rounded-b-card',
    ),
    children: (
      <Cells
        layout={layout}
        subject={
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
        }
        detail={
          details.length > 0 && (
            <Text variant="caption" numberOfLines={2}>
              {details.join(' · ')}
            </Text>
          )
        }
        cell={figure => (
          <Text
            variant={figure === report.headline ? 'strong' : 'caption'}
            tone={text.tone(row, figure)}
            className="text-right"
          >
            {text.figure(row, figure)}
          </Text>
        )}
      />
    ),
  };
  return onPress ? (
    <Tap {...box} onPress={onPress} />
  ) : (
    <View {...box} accessible role="group" />
  );
}
