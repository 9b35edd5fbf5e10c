import {
  countKeepingDifference,
  keepCount,
  keepDifference,
  movedSinceShown,
} from '@stockslip/core/drafts/count';
import {ZERO} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {Tap} from '../../../components/buttons/Tap';
import {useFormat} from '../../../hooks/useFormat';
import {useEditor} from '../editorContext';

interface Props {
  productId: string;
  /** What the books hold at the count's place in time. */
  bookQty: string;
  counted: string;
}

export function BookChangedChoice({productId, bookQty, counted}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {draft, edit} = useEditor();
  const moved = movedSinceShown(draft, productId, bookQty);
  const way = moved.gt(ZERO) ? 'In' : 'Out';

  const choices = [
    {name: 'keepCount', keep: keepCount, qty: counted},
    {
      name: 'keepDifference',
      keep: keepDifference,
      qty: countKeepingDifference(draft, productId, bookQty),
    },
  ] as const;

  return choices.map(({name, keep, qty}) => (
    <Tap
      key={name}
      onPress={() => edit(current => keep(current, productId, bookQty))}
      className="mt-1 flex-row items-center gap-3 rounded-control bg-raised px-3.5 py-2.5"
    >
      <View className="flex-1">
        <Text variant="strong">{t(`editor.count.${name}`)}</Text>
        <Text variant="caption" tone="ink">
          {t(`editor.count.${name}${way}`, {qty: format.qty(moved.abs())})}
        </Text>
      </View>
      <Text variant="heading" weight="bold" tone="accent">
        {format.qty(qty)}
      </Text>
    </Tap>
  ));
}
