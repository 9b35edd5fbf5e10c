import {
  holderIdOf,
  type PriceHolder,
  type SpecialPrice,
  type SpecialPriceChange,
} from '@stockslip/core/prices/specialPrices';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/feedback/useToast';
import {useAttempt} from '../../hooks/useAttempt';
import {
  useSetAgreedPricesMutation,
  useSetListPricesMutation,
} from '../../services/priceListsApi';
import {usePull} from '../../sync/useSync';

export function useSavePrices() {
  const {t} = useTranslation();
  const [setAgreed] = useSetAgreedPricesMutation();
  const [setListed] = useSetListPricesMutation();
  const attempt = useAttempt();
  const pull = usePull();
  const toast = useToast();

  async function save(holder: PriceHolder, changes: SpecialPriceChange[]) {
    const prices = changes.map(
      ({productId, unit, fromQty, price, taxIncluded}) => ({
        productId,
        unit,
        fromQty,
        price,
        taxIncluded,
      }),
    );
    const sent = {params: {id: holderIdOf(holder)}, body: {prices}};
    await (holder.partnerId ? setAgreed(sent) : setListed(sent)).unwrap();
    void pull();
  }

  const remove = (price: SpecialPrice, onRemoved: () => void) =>
    attempt(async () => {
      await save(price, [{...price, price: null}]);
      onRemoved();
      toast({
        message: t('priceLists.priceRemoved'),
        action: {
          label: t('common.undo'),
          onPress: () => attempt(() => save(price, [price])),
        },
      });
    });

  return {save, remove};
}
