import {countedRows} from '@stockslip/core/cash/rows';
import type {PostedDocument} from '@stockslip/core/documents/document';
import {isZero} from '@stockslip/core/numbers/decimal';
import {documentSlip} from '@stockslip/core/slips/documentSlip';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {Card} from '../../../components/cards/Card';
import {Section} from '../../../components/cards/Section';
import {Notice} from '../../../components/feedback/Notice';
import {useConfirm} from '../../../components/feedback/useConfirm';
import type {WaitingClosing} from '../../../features/closings/closingsSlice';
import {discardClosing, sendClosing} from '../../../features/closings/sending';
import {useAttempt} from '../../../hooks/useAttempt';
import {useErrorText} from '../../../hooks/useErrorText';
import {useFormat} from '../../../hooks/useFormat';
import {useLanguage} from '../../../hooks/useLanguage';
import {useAppNavigation} from '../../../navigation/types';
import {CashRows} from '../../../parts/cash/CashRows';
import {joinNotes} from '../../../parts/records/joinNotes';
import {usePageSetup} from '../../../printing/usePageSetup';
import {useWording} from '../../../printing/useWording';
import {useAppDispatch} from '../../../store/hooks';

interface Props {
  closing: WaitingClosing;
  onClosed: (count: PostedDocument) => void;
}

/** A closing that the server has not confirmed. */
export function WaitingCard({closing, onClosed}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const onScreen = useWording(useLanguage());
  const onPaper = useWording(usePageSetup().language);
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [busy, setBusy] = useState(false);
  const {input, day, accountName, toAccountName, salespersonName} = closing;
  const cashCount = {
    pieces: input.pieces,
    banked: isZero(input.banked)
      ? null
      : {accountName: toAccountName, amount: input.banked},
  };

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
      title: t('cash.discardTitle'),
      message: t('cash.discardMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (agreed) await settle(discardClosing);
  }

  function print() {
    const slip = documentSlip(
      {
        type: 'cash_count',
        date: day,
        total: input.counted,
        paid: '0',
        waived: '0',
        lines: [],
        note: input.note,
        accountName,
        salespersonName,
        cashCount,
      },
      onPaper,
    );
    navigation.push('PrintPreview', {slip});
  }

  return (
    <Section
      title={joinNotes(accountName, format.date(day))}
      action={{label: t('common.discard'), onPress: discard}}
    >
      {closing.refusal ? (
        <Notice tone="bad" message={errorText(closing.refusal)} />
      ) : (
        <Notice tone="caution" message={t('cash.kept')} />
      )}
      <Card>
        <CashRows rows={countedRows(input.counted, cashCount, onScreen)} />
      </Card>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.print')}
          icon="print-outline"
          onPress={print}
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
