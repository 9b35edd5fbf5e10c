import {PAPER_MM} from '@stockslip/core/printouts/printout';
import {
  cornerOf,
  labelsOn,
  sheetsFor,
  type LabelSheet,
} from '@stockslip/core/productLabels/sheets';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {Text} from '../../../components/basics/Text';
import {Card} from '../../../components/cards/Card';
import {Stepper} from '../../../components/inputs/Stepper';
import {useColors} from '../../../theme/useColors';

const DRAWN_WIDTH = 104;
/** In millimetres, so that labels that touch are seen apart. */
const INSET = 1.2;

interface Props {
  sheet: LabelSheet;
  start: number;
  labels: number;
  onStart: (start: number) => void;
  onTypeStart: () => void;
}

/** The first sheet, with the places that will be printed on, and where to start on a part-used one. */
export function SheetPreview({
  sheet,
  start,
  labels,
  onStart,
  onTypeStart,
}: Props) {
  const {t} = useTranslation();
  const {paper, onPaper, primary} = useColors();
  const {width, height} = PAPER_MM[sheet.paper];
  const places = Array.from({length: labelsOn(sheet)}, (_, index) => index + 1);

  return (
    <Card className="flex-row flex-wrap items-center justify-center gap-3.5">
      <View
        aria-hidden
        className="overflow-hidden rounded border border-muted/30"
      >
        <Svg
          width={DRAWN_WIDTH}
          height={(DRAWN_WIDTH * height) / width}
          viewBox={`0 0 ${width} ${height}`}
        >
          <Rect width={width} height={height} fill={paper} />
          {places.map(place => {
            const {x, y} = cornerOf(sheet, place - 1);
            const printed = place >= start && place < start + labels;
            return (
              <Rect
                key={place}
                x={x + INSET}
                y={y + INSET}
                width={sheet.width - 2 * INSET}
                height={sheet.height - 2 * INSET}
                rx={3}
                fill={printed ? primary : onPaper}
                fillOpacity={printed ? 1 : 0.1}
              />
            );
          })}
        </Svg>
      </View>
      <View className="grow basis-36 items-start gap-1.5">
        <Text variant="strong">{t('labels.start')}</Text>
        <Stepper
          label={t('labels.start')}
          value={String(start)}
          canDecrease={start > 1}
          canIncrease={start < places.length}
          onDecrease={() => onStart(start - 1)}
          onIncrease={() => onStart(start + 1)}
          onPressValue={onTypeStart}
        />
        <Text variant="caption">
          {t('labels.sheetsNeeded', {count: sheetsFor(sheet, start, labels)})}
        </Text>
      </View>
    </Card>
  );
}
