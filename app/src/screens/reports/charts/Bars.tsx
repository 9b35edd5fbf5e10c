import type {Decimal} from '@stockslip/core/numbers/decimal';
import {View} from 'react-native';
import {BarChart} from 'react-native-chart-kit/v2';
import {G, Rect, Text as SvgText} from 'react-native-svg';
import {useFormat} from '../../../hooks/useFormat';
import {useWidth} from '../../../hooks/useWidth';
import {fonts} from '../../../theme/fonts';
import {useColors} from '../../../theme/useColors';
import {useShortFigure} from './useShortFigure';

export interface Bar {
  label: string;
  value: Decimal;
  color?: string;
  faint?: boolean;
}

const HEIGHT = 156;
const LABEL_SIZE = 11;
/** Past this many bars there is no room for a figure over each, and an axis serves. */
const MOST_WITH_FIGURES = 8;

export function Bars({bars}: {bars: Bar[]}) {
  const colors = useColors();
  const format = useFormat();
  const short = useShortFigure();
  const {width, onLayout} = useWidth();
  const hasAxis = bars.length > MOST_WITH_FIGURES;

  return (
    <View onLayout={onLayout} className="-mx-3 -mb-2" style={{height: HEIGHT}}>
      {width > 0 && (
        <BarChart
          data={bars.map((bar, place) => ({
            ...bar,
            place,
            height: Number(bar.value.toFixed()),
          }))}
          xKey="place"
          yKey="height"
          width={width}
          height={HEIGHT}
          accessibilityLabel={bars
            .map(bar => `${bar.label}: ${format.money(bar.value)}`)
            .join(', ')}
          yDomain={{includeZero: true, nice: hasAxis}}
          yTickCount={3}
          barRadius={hasAxis ? 3 : 6}
          barWidthRatio={Math.min(0.75, bars.length / 7)}
          showHorizontalGridLines={hasAxis}
          showYAxisLabels={hasAxis}
          formatXLabel={(_, place) => bars[place]?.label ?? ''}
          formatYLabel={value => (hasAxis ? short(value) : '')}
          theme={{
            background: colors.surface,
            plotBackground: colors.surface,
            grid: colors.raised,
            mutedText: colors.muted,
            typography: {fontFamily: fonts.regular, axisLabelSize: LABEL_SIZE},
          }}
          renderBar={({bar: {x, y, width, height, value, raw}, radius}) => (
            <G>
              <Rect
                x={x}
                y={y}
                width={width}
                height={Math.max(height, 1.5)}
                rx={radius}
                fill={value < 0 ? colors.bad : (raw?.color ?? colors.brand)}
                fillOpacity={raw?.faint || value === 0 ? 0.4 : 1}
              />
              {!hasAxis && value !== 0 && (
                <SvgText
                  x={x + width / 2}
                  y={y - 6}
                  textAnchor="middle"
                  fill={colors.muted}
                  fontFamily={fonts.regular}
                  fontSize={LABEL_SIZE}
                >
                  {short(value)}
                </SvgText>
              )}
            </G>
          )}
        />
      )}
    </View>
  );
}
