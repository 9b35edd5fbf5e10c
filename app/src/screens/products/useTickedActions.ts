import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {usePermissions} from '../../hooks/usePermissions';
import {useTax} from '../../hooks/useTax';
import type {ScreenParams} from '../../navigation/params';
import {useAppNavigation} from '../../navigation/types';
import {useHasDated} from '../../sync/useHasDated';
import {useLists} from '../../sync/useLists';

export type TickedAction = Omit<Action, 'onPress'> & {
  run: (productIds: string[]) => void;
};

/** What this user can do with several products at once. The first has a button of its own. */
export function useTickedActions(active: boolean): TickedAction[] {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {can, onlyReads} = usePermissions();
  const edits = can('editProducts');
  const tax = useTax();
  const hasDated = useHasDated();
  const {productGroups} = useLists();

  const change = (
    kind: ScreenParams['BulkChange']['kind'],
    icon: Action['icon'],
  ) =>
    edits && {
      label: t(`bulk.kinds.${kind}`, {tax: tax.name}),
      icon,
      run: (productIds: string[]) => navigate('BulkChange', {kind, productIds}),
    };

  return [
    change('prices', 'pricetags-outline'),
    productGroups.length > 0 && change('group', 'folder-outline'),
    tax.on && change('taxRate', 'calculator-outline'),
    hasDated && change('dated', 'calendar-outline'),
    active
      ? change('deactivate', 'eye-off-outline')
      : change('activate', 'eye-outline'),
    !onlyReads && {
      label: t('labels.action'),
      icon: 'pricetag-outline' as const,
      run: (productIds: string[]) =>
        navigate('Labels', {
          products: productIds.map(productId => ({productId})),
        }),
    },
  ].filter(action => action !== false);
}
