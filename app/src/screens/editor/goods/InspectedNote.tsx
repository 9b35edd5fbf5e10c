import {inPacks, isPackLine} from '@stockslip/core/drafts/partialDelivery';
import {dec, isZero} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {useStockText} from '../../../parts/stock/useStockText';
import type {LineFacts} from './lineFacts';

type Props = Required<Pick<LineFacts, 'line' | 'cutTo'>>;

/** What a partial inspection leaves of a line, in the packs that it is written in. */
export function InspectedNote({line, cutTo}: Props) {
  const {t} = useTranslation();
  const {withUnit} = useStockText();
  const {packs, loose} = inPacks(line, dec(cutTo));
  const qty =
    isPackLine(line) && !isZero(packs)
      ? withUnit(packs.toString(), line.unit) +
        (isZero(loose) ? '' : ` + ${withUnit(loose.toString(), line.baseUnit)}`)
      : withUnit(cutTo, line.baseUnit);
  return (
    <Text variant="caption" tone="caution">
      {t('editor.postsInspected', {qty})}
    </Text>
  );
}
