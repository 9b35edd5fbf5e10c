import type {Counted} from '@stockslip/core/cash/cashCount';
import type {ClosingInput} from '@stockslip/core/cash/closing';
import type {PostedDocument} from '@stockslip/core/documents/document';
import {isZero} from '@stockslip/core/numbers/decimal';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {Card} from '../../components/cards/Card';
import {Section} from '../../components/cards/Section';
import {Notice} from '../../components/feedback/Notice';
import {useConfirm} from '../../components/feedback/useConfirm';
import type {WaitingClosing} from '../../features/closings/closingsSlice';
import {discardClosing, sendClosing} from '../../features/closings/sending';
import {useAttempt} from '../../hooks/useAttempt';
import {useErrorText} from '../../hooks/useErrorText';
import {useFormat} from '../../hooks/useFormat';
import {joinNotes} from '../../parts/records/joinNotes';
import {useAppDispatch} from '../../store/hooks';

export const countedIn = (
  {pieces, banked}: Pick<ClosingInput, 'pieces' | 'banked'>,
  toAccountName: string,
): Counted => ({
  pieces,
  banked: isZero(banked) ? null : {accountName: toAccountName, amount: banked},
});

interface Props {
  closing: WaitingClosing;
  name: string;
  children: ReactNode;
  onPrint: () => void;
  onClosed: (count: PostedDocument) => void;
}

/** The frame of whatever closing waits, in which it is printed, sent or discarded. */
export function WaitingSection({
  closing,
  name,
  children,
  onPrint,
  onClosed,
}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [busy, setBusy] = useState(false);

  async function settle(step: typeof discardClosing) {
    setBusy(true);
    await attempt(async () => {
      const count = await dispatch(step(closing));
      if (count) onClosed(count);
    });
    setBusy(false);
  }

  async function discard() {
    const agreed = await confirm({
      title: t(closing.van ? 'settleVan.discardTitle' : 'cash.discardTitle'),
      message: t('cash.discardMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (agreed) await settle(discardClosing);
  }

  return (
    <Section
      title={joinNotes(name, format.date(closing.day))}
      action={{label: t('common.discard'), onPress: discard}}
    >
      {closing.refusal ? (
        <Notice tone="bad" message={errorText(closing.refusal)} />
      ) : (
        <Notice tone="caution" message={t('cash.kept')} />
      )}
      <Card>{children}</Card>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.print')}
          icon="print-outline"
          onPress={onPrint}
        />
        <Button
          label={t('cash.send')}
          icon="cloud-upload-outline"
          busy={busy}
          onPress={() => settle(sendClosing)}
        />
      </ButtonRow>
    </Section>
  );
}
