import type {ShownStep} from '@stockslip/core/bulk/sellingPrices';
import {isSpecial, type Step} from '@stockslip/core/bulk/steps';
import {isZero} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useTax} from '../../hooks/useTax';
import {joinNotes} from '../../parts/records/joinNotes';
import {useStockText} from '../../parts/stock/useStockText';
import {usePriceLists} from '../../sync/usePriceLists';
import {useProductGroups} from '../../sync/useProductGroups';

/** Words which value a step changes, and the value on either side of it. */
export function useStepText() {
  const {t} = useTranslation();
  const format = useFormat();
  const tax = useTax();
  const groups = useProductGroups();
  const priceLists = usePriceLists();
  const {withUnit} = useStockText();

  const listName = (id: string | null) =>
    priceLists.find(each => each.id === id)?.name;

  /** `ownUnit` is the product's. */
  function label({step, holderName}: ShownStep, ownUnit: string) {
    if (isSpecial(step))
      return joinNotes(
        listName(step.priceListId) ?? holderName,
        step.partnerId && t('bulk.targets.agreed'),
        step.unit !== ownUnit && step.unit,
        !isZero(step.fromQty) &&
          t('bulk.fromQty', {qty: withUnit(step.fromQty, ownUnit)}),
      );
    switch (step.field) {
      case 'groupId':
        return t('bulk.group');
      case 'taxRateId':
        return tax.name;
      case 'active':
        return t('bulk.status');
      case 'dated':
        return t('batches.dated');
      default:
        return joinNotes(t(`bulk.targets.${step.field}`), step.unit);
    }
  }

  function value(step: Step, side: 'before' | 'after') {
    switch (step.field) {
      case 'groupId':
        return groups.labelOf(step[side]) || t('groups.noGroup');
      case 'taxRateId':
        return tax.labelOf(step[side]);
      case 'active':
        return t(step[side] ? 'lists.active' : 'lists.inactive');
      case 'dated':
        return t(step[side] ? 'activity.yes' : 'activity.no');
      default:
        return format.price(step[side]);
    }
  }

  return {label, value, listName};
}
