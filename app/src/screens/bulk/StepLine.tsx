import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {useFormat} from '../../hooks/useFormat';

interface Props {
  label: string;
  before?: string;
  after: string;
  /** The margins that it goes through, in order. */
  margins?: (string | null)[];
  children?: ReactNode;
}

/** One value of a product, from what to what. */
export function StepLine({
  label,
  before,
  after,
  margins = [],
  children,
}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const known = margins.filter(margin => margin !== null);
  const atALoss = known.at(-1)?.startsWith('-');

  return (
    <View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="cell" className="shrink">
          {label}
        </Text>
        <Text variant="cell" tone="muted" className="shrink grow text-right">
          {before ? `${before} → ` : null}
          <Text variant="cell" weight="bold" tone="ink">
            {after}
          </Text>
        </Text>
      </View>
      {known.length > 0 && (
        <Text variant="caption" tone={atALoss ? 'bad' : undefined}>
          {t(atALoss ? 'bulk.lossMargin' : 'bulk.margin', {
            margin: known.map(margin => format.percent(margin)).join(' → '),
          })}
        </Text>
      )}
      {children}
    </View>
  );
}
