import {
  settlementSlip,
  type SettlementContent,
} from '@stockslip/core/slips/settlementSlip';
import {usePageSetup} from '../../../printing/usePageSetup';
import {useWording} from '../../../printing/useWording';
import {useProductText} from './useProductText';

/** Words a settlement in the language of the slips, which may not be the screen's. */
export function useSettlementSlip() {
  const {language} = usePageSetup();
  const wording = useWording(language);
  const {qtyText} = useProductText(language);
  return (content: SettlementContent, reprint?: boolean) =>
    settlementSlip(content, wording, {qtyText, reprint});
}
