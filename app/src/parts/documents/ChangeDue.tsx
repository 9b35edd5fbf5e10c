import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {useFormat} from '../../hooks/useFormat';

interface Props {
  tendered: string | null;
  change: string | null;
}

/** The change to give, large enough to read at arm's length. */
export function ChangeDue({tendered, change}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  if (!tendered || !change) return null;

  return (
    <View
      role="status"
      aria-label={t('checkout.change')}
      className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-control border border-good px-3.5 py-1.5"
    >
      <Text variant="strong" className="shrink">
        {t('checkout.changeFrom', {amount: format.money(tendered)})}
      </Text>
      <Text variant="figure" tone="good" className="ml-auto">
        {format.money(change)}
      </Text>
    </View>
  );
}
