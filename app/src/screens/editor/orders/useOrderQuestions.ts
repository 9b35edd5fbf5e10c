import type {ApiError} from '@stockslip/core/checks/refusal';
import type {Draft} from '@stockslip/core/drafts/draft';
import {linesToPost} from '@stockslip/core/drafts/partialDelivery';
import {excessOver} from '@stockslip/core/orders/delivery';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../../components/feedback/useConfirm';
import {editDraft} from '../../../features/drafts/draftActions';
import {someNames} from '../../../hooks/someNames';
import {useErrorText} from '../../../hooks/useErrorText';
import {useOnline} from '../../../hooks/useOnline';
import {useAppDispatch} from '../../../store/hooks';
import {useCatalogue} from '../../../sync/useCatalogue';

/** What the user is asked before a draft overrules its order. Each resolves to whether to go on. */
export function useOrderQuestions() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const confirm = useConfirm();
  const errorText = useErrorText();
  const online = useOnline();

  return {
    /** The server will not refuse a delivery that waited, so with no signal the device asks in its place. */
    async mayDeliverOffline(draft: Draft) {
      if (online || !draft.delivers) return true;
      const {id, number} = draft.delivers;
      const [order] = await catalogue.orders({id});
      const lines = linesToPost(draft);
      const names = excessOver(order ?? {lines: []}, lines).map(
        over => lines.find(line => line.productId === over.productId)!.name,
      );
      return (
        names.length === 0 ||
        confirm({
          title: t('orders.exceed.title'),
          message: t('errors.codes.over_delivery', {
            number,
            names: someNames(names),
          }),
          confirmLabel: t('editor.postAnyway'),
        })
      );
    },

    /** If so, the draft becomes an edit of the order as it now stands. */
    async mayReplaceEdit(
      draft: Draft,
      error: ApiError & {code: 'order_changed'},
    ) {
      const sure = await confirm({
        title: t('orders.changed.title'),
        message: `${errorText(error)} ${t('orders.changed.message')}`,
        confirmLabel: t('orders.changed.confirm'),
      });
      const {number, revision} = error;
      if (sure)
        dispatch(
          editDraft(draft.id, ({ordering, ...rest}) => ({
            ...rest,
            ordering: {
              dueDate: ordering?.dueDate ?? null,
              edits: {id: ordering?.edits?.id ?? draft.id, number, revision},
            },
          })),
        );
      return sure;
    },
  };
}
