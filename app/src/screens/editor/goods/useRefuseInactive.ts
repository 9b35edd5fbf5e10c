import type {Product} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {useAttempt} from '../../../hooks/useAttempt';
import {usePermissions} from '../../../hooks/usePermissions';
import type {ScanReply} from '../../../parts/scanning/scanReply';
import {useUpdateProductMutation} from '../../../services/productsApi';
import {useStoreSaved} from '../../../sync/useSync';

/** Says that a product is deactivated. Whoever may edit it can reactivate it and carry on. */
export function useRefuseInactive() {
  const {t} = useTranslation();
  const {can} = usePermissions();
  const attempt = useAttempt();
  const storeSaved = useStoreSaved();
  const [update] = useUpdateProductMutation();

  const reactivate = (id: string) =>
    storeSaved(
      'products',
      update({params: {id}, body: {active: true}}).unwrap(),
    );

  return (
    {id, name}: Product,
    carryOn: (product: Product) => unknown,
  ): ScanReply => ({
    outcome: 'refused',
    message: t('records.isDeactivated', {name}),
    action: can('editProducts')
      ? {
          label: t('lists.reactivate'),
          onPress: () => attempt(() => reactivate(id).then(carryOn)),
        }
      : undefined,
  });
}
