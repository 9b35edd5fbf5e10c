import type {PostedDocument} from '@stockslip/core/documents/document';
import {documentSlip} from '@stockslip/core/slips/documentSlip';
import type {WaitingDay} from '../../features/closings/closingsSlice';
import {useAppNavigation} from '../../navigation/types';
import {CountedRows} from '../../parts/cash/CashCountRows';
import {usePageSetup} from '../../printing/usePageSetup';
import {useWording} from '../../printing/useWording';
import {countedIn, WaitingSection} from './WaitingSection';

interface Props {
  closing: WaitingDay;
  onClosed: (count: PostedDocument) => void;
}

/** A closing that the server has not confirmed. */
export function WaitingCard({closing, onClosed}: Props) {
  const onPaper = useWording(usePageSetup().language);
  const navigation = useAppNavigation();
  const {input, day, accountName, toAccountName, salespersonName} = closing;
  const cashCount = countedIn(input, toAccountName);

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
    <WaitingSection
      closing={closing}
      name={accountName}
      onPrint={print}
      onClosed={onClosed}
    >
      <CountedRows counted={input.counted} count={cashCount} />
    </WaitingSection>
  );
}
