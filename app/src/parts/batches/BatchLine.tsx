import type {BatchName} from '@stockslip/core/batches/batch';
import {View} from 'react-native';
import {Badge} from '../../components/basics/Badge';
import {Icon} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {Tap} from '../../components/buttons/Tap';
import {joinNotes} from '../records/joinNotes';
import {useBatchText} from './useBatchText';
import {useOpenRecall} from './useOpenRecall';

interface Props {
  productId: string;
  batch: BatchName;
  qty: string;
  /** The warehouse that holds it. */
  place?: string;
  /** It is in stock, so it matters how soon it expires. */
  held?: boolean;
}

const ROW = 'min-h-11 flex-row items-center gap-2 py-1';

/** One batch in a card, which leads to where it came from and went. */
export function BatchLine({productId, batch, qty, place, held}: Props) {
  const {dateText, lotText, urgencyOf} = useBatchText();
  const open = useOpenRecall()(productId, batch);
  const urgency = held && urgencyOf(batch);
  const note = joinNotes(lotText(batch), place);

  const content = (
    <>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="cell">{dateText(batch)}</Text>
          {urgency && <Badge {...urgency} />}
        </View>
        {note ? <Text variant="caption">{note}</Text> : null}
      </View>
      <Text variant="cell" weight="semibold" className="max-w-[45%] text-right">
        {qty}
      </Text>
      <View className="w-3.5">
        {open && <Icon name="chevron-forward" size={14} tone="muted" />}
      </View>
    </>
  );
  return open ? (
    <Tap onPress={open} className={ROW}>
      {content}
    </Tap>
  ) : (
    <View className={ROW}>{content}</View>
  );
}
