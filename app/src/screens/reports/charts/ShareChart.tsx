import {dec, max, sum, ZERO} from '@stockslip/core/numbers/decimal';
import type {Figure} from '@stockslip/core/reports/columns';
import {SHARES} from '@stockslip/core/reports/definitions';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DonutChart} from 'react-native-chart-kit/v2';
import {Text} from '../../../components/basics/Text';
import {useCramped} from '../../../components/basics/useTextRoom';
import {useFormat} from '../../../hooks/useFormat';
import {useColors} from '../../../theme/useColors';
import {ChartCard} from './ChartCard';

const SIZE = 116;
/** Alpha values in hexadecimal. The smaller the share, the fainter its slice. */
const OPACITIES = ['FF', 'C4', '94', '6C', '4A'];

interface Props {
  figure: Figure;
  largest: {label: string; value: string}[];
  total: string;
}

export function ShareChart({figure, largest, total}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const cramped = useCramped();
  const palette = OPACITIES.map(opacity => colors.accent + opacity);

  const named = sum(largest, part => part.value);
  const rest =
    largest.length < SHARES ? ZERO : max(ZERO, dec(total).minus(named));
  const parts = [...largest, {label: t('reports.others'), value: rest}]
    .filter(part => dec(part.value).gt(ZERO))
    .map(({label, value}, place) => {
      const share = dec(value).div(named.plus(rest));
      return {
        label,
        percent: format.percent(share, 0),
        size: Number(share.toFixed()),
        color: palette[place] ?? `${colors.muted}33`,
      };
    });

  return (
    <ChartCard
      title={t('reports.share', {figure: t(`reports.figures.${figure}`)})}
    >
      <View className="flex-row flex-wrap items-center justify-center gap-2">
        <View aria-hidden className="-my-2 -ml-2">
          <DonutChart
            data={parts}
            valueKey="size"
            colorKey="color"
            width={SIZE}
            height={SIZE}
            legend={false}
            innerRadiusRatio={0.66}
            sliceSeparator={{color: colors.surface, width: 2}}
            theme={{background: colors.surface, plotBackground: colors.surface}}
          />
        </View>
        <View
          className={cramped ? 'w-full gap-0.5' : 'min-w-40 flex-1 gap-0.5'}
        >
          {parts.map(({label, percent, color}) => (
            <View key={color} className="flex-row items-center gap-2">
              <View
                className="h-2 w-2 rounded-full"
                style={{backgroundColor: color}}
              />
              <Text
                variant="caption"
                tone="ink"
                numberOfLines={2}
                className="flex-1"
              >
                {label}
              </Text>
              <Text variant="caption">{percent}</Text>
            </View>
          ))}
        </View>
      </View>
    </ChartCard>
  );
}
