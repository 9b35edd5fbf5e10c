import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {useToast} from '../../components/feedback/useToast';
import {selectDrafts} from '../../features/drafts/selectors';
import {useStartDocument} from '../../features/drafts/useStartDocument';
import {useAttempt} from '../../hooks/useAttempt';
import {useSession} from '../../hooks/useSession';
import {documentLooks} from '../../parts/documents/documentLooks';
import {request} from '../../services/api';
import {useAppStore} from '../../store/hooks';
import {useCatalogue} from '../../sync/useCatalogue';
import {usePull} from '../../sync/useSync';
import {notYetDrafted, seedOf} from './reorder/toOrder';

/** Makes a purchase draft for each supplier of what is running low. With orders on, it opens Reorder instead. */
export function ReorderButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const catalogue = useCatalogue();
  const pull = usePull();
  const {start, create} = useStartDocument();
  const toast = useToast();
  const attempt = useAttempt();
  const {usesOrders} = useSession().company;
  const [busy, setBusy] = useState(false);

  async function reorder() {
    const {items} = await store.dispatch(request('listReorders', {query: {}}));
    const reorders = notYetDrafted(items, selectDrafts(store.getState()));
    // The server may name a product or supplier that this phone has yet to hear of.
    await pull();
    const purchases = await Promise.all(
      reorders.map(each => seedOf(each, catalogue)),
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
        if (usesOrders) return navigation.navigate('Reorder');
        setBusy(true);
        await attempt(reorder);
        setBusy(false);
      }}
    />
  );
}
