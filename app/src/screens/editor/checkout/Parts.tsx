import type {DraftFigures} from '@stockslip/core/drafts/figures';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {IconButton} from '../../../components/buttons/IconButton';
import {useFormat} from '../../../hooks/useFormat';

interface Props {
  payments: DraftFigures['payments'];
  /** The draft's own account, whose part is in the Paid field. */
  accountId?: string;
  onRemove: (id: string) => void;
}

/** The parts of a split payment that are already settled on. */
export function Parts({payments, accountId, onRemove}: Props) {
  const {t} = useTranslation();
  const format = useFormat();

  return payments.map(({amount, memberCardId, ...way}) => {
    const id = memberCardId ?? way.accountId;
    if (!id || id === accountId) return null;
    const name = memberCardId
      ? t('checkout.card', {cardNo: way.name})
      : way.name;
    return (
      <View
        key={id}
        className="flex-row items-center gap-2 rounded-control bg-raised pl-3"
      >
        <Icon
          name={memberCardId ? 'card-outline' : 'wallet-outline'}
          size={18}
          tone="accent"
        />
        <Text variant="cell" numberOfLines={1} className="flex-1">
          {name}
        </Text>
        <Text variant="strong">{format.amount(amount)}</Text>
        <IconButton
          icon="close"
          label={t('checkout.removePart', {name})}
          onPress={() => onRemove(id)}
        />
      </View>
    );
  });
}
