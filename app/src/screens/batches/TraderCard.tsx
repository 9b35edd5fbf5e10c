import type {Trader} from '@stockslip/core/batches/recall';
import {isZero} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {Tap} from '../../components/buttons/Tap';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {useAppNavigation} from '../../navigation/types';
import {CallButton} from '../../parts/records/CallButton';
import {joinNotes} from '../../parts/records/joinNotes';
import {useStockText} from '../../parts/stock/useStockText';

const MOST_DOCUMENTS = 5;

interface Props {
  trader: Trader;
  unit: string;
  /** What to call those with no record. */
  nameless: string;
}

/** A supplier or customer of one batch, with the way to call them. */
export function TraderCard({trader, unit, nameless}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {unitOf, withUnit} = useStockText();
  const {name, contact, phone, email, qty, returned} = trader;
  const documents = trader.documents.slice(0, MOST_DOCUMENTS);
  const more = trader.documentCount - documents.length;

  return (
    <ListRow
      title={name ?? nameless}
      subtitle={joinNotes(
        contact,
        phone ?? email,
        !isZero(returned) &&
          t('batches.recall.returned', {qty: withUnit(returned, unit)}),
      )}
      value={format.qty(qty)}
      valueNote={unitOf(qty, unit)}
      trailing={<CallButton phone={phone} />}
    >
      {documents.length > 0 && (
        <View className="-my-2">
          {documents.map(document => (
            <Tap
              key={document.id}
              onPress={() =>
                navigation.push('DocumentDetail', {id: document.id})
              }
              className="flex-row items-center gap-2"
            >
              <View className="flex-1 flex-row flex-wrap gap-x-2">
                <Text variant="caption" weight="semibold" tone="accent">
                  {document.number}
                </Text>
                <Text variant="caption">{format.date(document.date)}</Text>
              </View>
              <Text variant="cell">{format.qty(document.qty)}</Text>
            </Tap>
          ))}
          {more > 0 && (
            <Text variant="caption" className="pb-2">
              {t('imports.andMore', {n: more})}
            </Text>
          )}
        </View>
      )}
    </ListRow>
  );
}
