import type {PriceList} from '@stockslip/core/prices/priceLists';
import type {Partner} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/feedback/useToast';
import {useAttempt} from '../../hooks/useAttempt';
import {usePartnerSaver} from '../../parts/partners/usePartnerSaver';
import {useNamedLists} from '../../parts/priceLists/useNamedLists';

/** Gives a function that puts a customer on a list, or on none, and offers Undo. */
export function useMoveCustomer() {
  const {t} = useTranslation();
  const {listOf} = useNamedLists();
  const {update} = usePartnerSaver();
  const attempt = useAttempt();
  const toast = useToast();

  return ({id, name, priceListId}: Partner, to: PriceList | null) =>
    attempt(async () => {
      await update(id, {priceListId: to?.id ?? null});
      const from = listOf(priceListId);
      const what = !to
        ? 'left'
        : from && from.id !== to.id
          ? 'moved'
          : 'joined';
      toast({
        message: t(`priceLists.customer.${what}`, {
          name,
          from: from?.name,
          to: to?.name,
        }),
        action: {
          label: t('common.undo'),
          onPress: () =>
            attempt(() => update(id, {priceListId: from?.id ?? null})),
        },
      });
    });
}
