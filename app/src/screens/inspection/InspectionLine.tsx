import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {orderedUnits} from '@stockslip/core/drafts/inspection';
import {inPacks, isPackLine} from '@stockslip/core/drafts/partialDelivery';
import type {LineStatus} from '@stockslip/core/inspection/progress';
import {dec, isZero} from '@stockslip/core/numbers/decimal';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile} from '../../components/basics/IconTile';
import {ProgressBar} from '../../components/basics/ProgressBar';
import {Text} from '../../components/basics/Text';
import {Tap} from '../../components/buttons/Tap';
import {Card} from '../../components/cards/Card';
import {useFormat} from '../../hooks/useFormat';
import {joinNotes} from '../../parts/records/joinNotes';
import {ArrivedBatch} from './ArrivedBatch';
import {useUnitsText} from './useUnitsText';

const looks = {
  not_started: {icon: 'ellipse-outline', tone: 'muted'},
  short: {icon: 'time-outline', tone: 'caution'},
  complete: {icon: 'checkmark-circle-outline', tone: 'good'},
} as const;

interface Props {
  line: GoodsLine;
  /** In the product's own unit. */
  inspected: string;
  status: LineStatus;
  onTap: (line: GoodsLine) => void;
  onType: (line: GoodsLine) => void;
  /** Loose units are named too, since they may stand beside packs of the same product. */
  namesUnit: boolean;
  /** Which batches to take. */
  batches?: string;
  /** Present where goods come in, and so are given their dates. */
  dating?: Record<'onDate' | 'onSplit', (lineId: string) => void>;
}

/** Inspected and ordered, in the line's unit unless a pack has been broken. */
function figuresOf(line: GoodsLine, inspected: string) {
  const ordered = orderedUnits(line);
  if (ordered.eq(inspected)) return [line.qty, line.qty];
  const {packs, loose} = inPacks(line, dec(inspected));
  return isZero(loose)
    ? [packs.toString(), line.qty]
    : [inspected, ordered.toString()];
}

export const InspectionLine = memo(function InspectionLine({
  line,
  inspected,
  status,
  onTap,
  onType,
  namesUnit,
  batches,
  dating,
}: Props) {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  const unitsText = useUnitsText();
  const {name} = line;
  const {icon, tone} = looks[status];
  const ordered = orderedUnits(line);

  const [count, target] = figuresOf(line, inspected).map(figure =>
    format.qty(figure),
  );
  const progress = t(`inspection.status.${status}`, {
    qty: unitsText(line, ordered.minus(inspected)),
  });
  const note =
    isPackLine(line) && status !== 'short'
      ? t('inspection.withPack', {
          progress,
          unit: line.unit,
          factor: format.qty(line.factor),
        })
      : joinNotes(progress, namesUnit && !isPackLine(line) ? line.unit : null);

  return (
    <Card flush label={name}>
      <View className="flex-row">
        <Tap
          aria-label={t('inspection.addOne', {name, note})}
          onPress={() => onTap(line)}
          className="flex-1 flex-row items-center gap-2.5 pb-2.5 pl-3.5 pt-3.5"
        >
          <IconTile icon={icon} tone={tone} />
          <View className="flex-1">
            <Text variant="strong">{name}</Text>
            <Text variant="caption" tone={tone}>
              {joinNotes(line.shelf, line.spec, note)}
            </Text>
            {batches ? (
              <Text variant="caption" tone="accent">
                {batches}
              </Text>
            ) : null}
          </View>
        </Tap>
        <Tap
          aria-label={t('inspection.typeCount', {
            name,
            inspected: count,
            ordered: target,
          })}
          onPress={() => onType(line)}
          className="max-w-[50%] justify-center pb-2.5 pl-2 pr-3.5 pt-3.5"
        >
          <View className="flex-row flex-wrap items-baseline justify-end gap-x-1 rounded-xl border border-line px-2.5 py-1">
            <Text variant="figure">{count}</Text>
            <Text variant="caption" weight="semibold">
              / {target}
            </Text>
          </View>
        </Tap>
      </View>
      {dating && line.dated && status !== 'not_started' && (
        <ArrivedBatch line={line} short={status === 'short'} {...dating} />
      )}
      <View className="px-3.5 pb-3.5">
        <ProgressBar
          label={name}
          value={Number(inspected) / Number(ordered.toString()) || 0}
          tone={tone}
        />
      </View>
    </Card>
  );
});
