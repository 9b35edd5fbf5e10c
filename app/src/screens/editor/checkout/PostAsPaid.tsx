import {inFull} from '@stockslip/core/drafts/checkout';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {useSession} from '../../../hooks/useSession';
import {useEditor} from '../editorContext';

/** On a van's round most named customers pay at the door, so that takes one tap and not Checkout's four. */
export function PostAsPaid({onPost}: {onPost: () => unknown}) {
  const {t} = useTranslation();
  const {ownWarehouseId} = useSession().staff;
  const {draft, busy, edit} = useEditor();
  const {type, partner, paid, account, warehouse, lines, ordering} = draft;
  const isOnRound =
    type === 'sale' && !ordering && warehouse?.id === ownWarehouseId;
  if (!isOnRound || !partner || !account) return null;
  if (paid !== null || lines.length === 0) return null;

  return (
    <Button
      label={t('waiting.postAsPaid', {account: account.name})}
      icon="cash-outline"
      variant="secondary"
      disabled={busy}
      onPress={() => {
        edit(inFull);
        onPost();
      }}
    />
  );
}
