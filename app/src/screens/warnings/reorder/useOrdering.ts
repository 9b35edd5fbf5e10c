import {isZero} from '@stockslip/core/numbers/decimal';
import type {Reorder} from '@stockslip/core/warnings/reorders';
import {useTranslation} from 'react-i18next';
import {useFeedback} from '../../../components/feedback/context';
import {putDraft} from '../../../features/drafts/draftActions';
import {draftFromSeed} from '../../../features/drafts/seeds';
import {usePostDraft} from '../../../features/drafts/usePosting';
import {useStartDocument} from '../../../features/drafts/useStartDocument';
import {useAttempt} from '../../../hooks/useAttempt';
import {useAppNavigation} from '../../../navigation/types';
import {useAppDispatch} from '../../../store/hooks';
import {useCatalogue} from '../../../sync/useCatalogue';
import {usePull} from '../../../sync/useSync';
import {seedOf} from './toOrder';

const wanted = ({partnerId, lines}: Reorder) => ({
  partnerId,
  lines: lines.filter(line => !isZero(line.qty)),
});

/** Makes the orders, one in the editor or all at once. `setBusy` is told while that lasts. */
export function useOrdering(
  reorders: readonly Reorder[],
  setBusy: (busy: boolean) => void,
) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const pull = usePull();
  const {start} = useStartDocument();
  const postDraft = usePostDraft();
  const {confirm, toast} = useFeedback();
  const attempt = useAttempt();
  const ready = reorders
    .map(wanted)
    .filter(({partnerId, lines}) => partnerId && lines.length > 0);

  const orderSeed = async (reorder: Reorder) => ({
    ...(await seedOf(reorder, catalogue)),
    asOrder: true as const,
  });

  async function writeAll() {
    // The server may name a product or supplier that this device has yet to hear of.
    await pull();
    let unsent = 0;
    for (const reorder of ready) {
      const seed = await orderSeed(reorder);
      const draft = await dispatch(draftFromSeed(seed, catalogue));
      await dispatch(putDraft(draft));
      if ((await postDraft(draft)).kind !== 'ordered') unsent++;
    }
    toast(
      unsent > 0
        ? {
            message: t('reorder.unsent', {count: unsent}),
            tone: 'caution',
            action: {
              label: t('common.places.Drafts'),
              onPress: () => navigation.navigate('Drafts'),
            },
          }
        : {
            message: t('reorder.written', {count: ready.length}),
            tone: 'good',
            action: {
              label: t('reorder.see'),
              onPress: () => navigation.navigate('Orders', {show: 'supplier'}),
            },
          },
    );
  }

  return {
    count: ready.length,
    open: (reorder: Reorder) =>
      attempt(async () => start(await orderSeed(wanted(reorder)))),
    async orderAll() {
      const label = t('reorder.write', {count: ready.length});
      const sure = await confirm({
        title: t('reorder.question', {count: ready.length}),
        message: t('reorder.explanation'),
        confirmLabel: label,
      });
      if (!sure) return;
      setBusy(true);
      await attempt(writeAll);
      setBusy(false);
    },
  };
}
