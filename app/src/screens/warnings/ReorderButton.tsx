import {useNavigation} from '@react-navigation/native';
import type {Reorder} from '@stockslip/core/warnings/reorders';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {useToast} from '../../components/feedback/useToast';
import {selectDrafts} from '../../features/drafts/selectors';
import {useStartDocument} from '../../features/drafts/useStartDocument';
import {useAttempt} from '../../hooks/useAttempt';
import {documentLooks} from '../../parts/documents/documentLooks';
import {request} from '../../services/api';
import {useAppDispatch} from '../../store/hooks';
import type {AppThunk} from '../../store/types';
import type {Catalogue} from '../../sync/catalogue';
import {useCatalogue} from '../../sync/useCatalogue';
import {usePull} from '../../sync/useSync';

/** What is low and on none of this user's purchase drafts, so that a second tap orders nothing twice. */
const stillToOrder =
  (): AppThunk<Promise<Reorder[]>> => async (dispatch, getState) => {
    const {items} = await dispatch(request('listReorders'));
    const drafted = new Set(
      selectDrafts(getState())
        .filter(draft => draft.type === 'purchase')
        .flatMap(draft => draft.lines.map(line => line.productId)),
    );
    return items
      .map(({partnerId, lines}) => ({
        partnerId,
        lines: lines.filter(line => !drafted.has(line.productId)),
      }))
      .filter(({lines}) => lines.length > 0);
  };

async function purchaseOf({partnerId, lines}: Reorder, catalogue: Catalogue) {
  const products = await catalogue.products(lines.map(line => line.productId));
  return {
    type: 'purchase' as const,
    priceSource: 'last' as const,
    partner: partnerId ? await catalogue.partner(partnerId) : null,
    lines: lines.flatMap(({productId, unit, qty}) => {
      const product = products.get(productId);
      return product ? {product, unit, qty} : [];
    }),
  };
}

/** Makes a purchase draft for each supplier of what is running low. */
export function ReorderButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const pull = usePull();
  const {start, create} = useStartDocument();
  const toast = useToast();
  const attempt = useAttempt();
  const [busy, setBusy] = useState(false);

  async function reorder() {
    const reorders = await dispatch(stillToOrder());
    // The server may name a product or supplier that this phone has yet to hear of.
    await pull();
    const purchases = await Promise.all(
      reorders.map(each => purchaseOf(each, catalogue)),
    );
    const [first, second] = purchases;
    if (first && !second) return start(first);

    const saved = await create(purchases);
    navigation.navigate('Drafts');

    const count = reorders.length;
    if (!saved) toast({message: t('warnings.notSaved'), tone: 'bad'});
    else if (count === 0) toast({message: t('warnings.alreadyDrafted')});
    else toast({message: t('warnings.reordered', {count}), tone: 'good'});
  }

  return (
    <Button
      label={t('warnings.reorder')}
      icon={documentLooks.purchase.icon}
      busy={busy}
      onPress={async () => {
        setBusy(true);
        await attempt(reorder);
        setBusy(false);
      }}
    />
  );
}
