import {goingBack} from '@stockslip/core/vans/input';
import {differenceOf} from '@stockslip/core/vans/sheet';
import {vanWords} from '@stockslip/core/vans/words';
import {useTranslation} from 'react-i18next';
import {DetailRow} from '../../../components/cards/DetailRow';
import type {WaitingSettlement} from '../../../features/closings/closingsSlice';
import {useLanguage} from '../../../hooks/useLanguage';
import {useAppNavigation} from '../../../navigation/types';
import {CountedRows} from '../../../parts/cash/CashCountRows';
import {countedIn, WaitingSection} from '../WaitingSection';
import {useSettlementSlip} from './useSettlementSlip';

interface Props {
  closing: WaitingSettlement;
  onSettled: (id: string) => void;
}

/** A settlement that the server has not confirmed. */
export function WaitingSettlementCard({closing, onSettled}: Props) {
  const {t} = useTranslation();
  const words = vanWords[useLanguage()];
  const navigation = useAppNavigation();
  const slipOf = useSettlementSlip();
  const {input, van, day, accountName, toAccountName, salespersonName} =
    closing;
  const {products} = van;
  const transfer =
    goingBack(input).length > 0 ? {warehouseName: van.storeName} : null;
  const cash = input.cash
    ? {
        ...countedIn(input.cash, toAccountName),
        counted: input.cash.counted,
        accountName,
      }
    : undefined;

  function print() {
    const note = input.note ?? null;
    const slip = slipOf({
      date: day,
      warehouseName: van.name,
      salespersonName,
      note,
      products,
      transfer,
      cash,
    });
    navigation.push('PrintPreview', {slip});
  }

  return (
    <WaitingSection
      closing={closing}
      name={van.name}
      onPrint={print}
      onClosed={({id}) => onSettled(id)}
    >
      <DetailRow
        label={t('settleVan.goods')}
        value={t('settleVan.products', {count: products.length})}
      />
      <DetailRow
        label={words.differing}
        value={String(products.filter(differenceOf).length)}
      />
      {transfer && (
        <DetailRow label={words.backTo} value={transfer.warehouseName} />
      )}
      {cash && (
        <CountedRows counted={cash.counted} count={{...cash, handsIn: true}} />
      )}
    </WaitingSection>
  );
}
