import {
  FIELD_KINDS,
  type LoggedField,
  type FieldValue,
} from '@stockslip/core/activity/changes';
import type {PaperSize} from '@stockslip/core/printouts/printout';
import type {EntryConfig} from '@stockslip/core/records/entryConfig';
import type {Category, Partner} from '@stockslip/core/records/schemas';
import type {Roles} from '@stockslip/core/roles/roles';
import type {ScaleLabels} from '@stockslip/core/scales/labels';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useRolesText} from '../../hooks/useRolesText';
import {useTax} from '../../hooks/useTax';
import {useLists} from '../../sync/useLists';
import {usePriceLists} from '../../sync/usePriceLists';
import {useProductGroups} from '../../sync/useProductGroups';

/** Gives a field's value as its own screen shows it. */
export function useValueText() {
  const {t} = useTranslation();
  const format = useFormat();
  const rolesText = useRolesText();
  const tax = useTax();
  const priceLists = usePriceLists();
  const groups = useProductGroups();
  const {warehouses, accounts} = useLists();

  function textOf(field: LoggedField, value: NonNullable<FieldValue>) {
    const kind = FIELD_KINDS[field];
    switch (kind) {
      case 'text':
      case 'partner':
        return String(value);
      case 'price':
      case 'qty':
      case 'percent':
        return format[kind](String(value));
      case 'day':
        return format.date(String(value));
      case 'yesNo':
        return t(value ? 'activity.yes' : 'activity.no');
      case 'photo':
        return t('activity.newPhoto');
      case 'roles':
        return rolesText(value as Roles);
      case 'warehouse':
      case 'account':
        return [...warehouses, ...accounts].find(({id}) => id === value)?.name;
      case 'group':
        return groups.labelOf(String(value));
      case 'priceList':
        return priceLists.find(({id}) => id === value)?.name;
      case 'taxRate':
        return tax.labelOf(String(value));
      case 'priceSource':
        return t(`lists.entry.prices.${value as EntryConfig['priceSource']}`);
      case 'paperSize':
        return t(`invoices.profile.papers.${value as PaperSize}`);
      case 'scaleLabels':
        return t(`scanning.scale.kinds.${value as ScaleLabels}`);
      case 'requiredFields':
        return (value as EntryConfig['requiredFields'])
          .map(required => t(`lists.entry.fields.${required}`))
          .join(' · ');
      case 'kind': {
        const held = value as (Partner | Category)['kind'];
        return held === 'expense' || held === 'income'
          ? t(`lists.categories.${held}`)
          : t(`partners.kinds.${held}`);
      }
    }
  }

  return (field: LoggedField, value: FieldValue) =>
    (value !== null && textOf(field, value)) || t('common.none');
}
