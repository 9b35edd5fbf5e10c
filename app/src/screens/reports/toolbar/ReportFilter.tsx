import type {Filter} from '@stockslip/core/reports/columns';
import type {ReportDefinition} from '@stockslip/core/reports/definitions';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterChip} from '../../../components/choices/ChoiceFilter';
import {ChoiceSheet} from '../../../components/choices/ChoiceSheet';
import {useTax} from '../../../hooks/useTax';
import {PartnerPicker} from '../../../parts/partners/PartnerPicker';
import {ProductPicker} from '../../../parts/products/ProductPicker';
import {useLists} from '../../../sync/useLists';
import {usePartner, useProduct} from '../../../sync/useRecords';

const KINDS = {receivable: 'customer', payable: 'supplier'} as const;

type RecordFilter = Exclude<Filter, 'groupId'>;

interface Props {
  report: ReportDefinition;
  filter: RecordFilter;
  id: string | undefined;
  onChange: (id: string | undefined) => void;
}

/** What a filter can be set to. Partners and products are searched for, so here they have only the chosen one. */
function useChoices(
  filter: RecordFilter,
  id: string | null,
  categoryKind = 'expense',
) {
  const {warehouses, accounts, categories, staff, taxRates} = useLists();
  const {labelOf} = useTax();
  const partner = usePartner(filter === 'partnerId' ? id : null).data;
  const product = useProduct(filter === 'productId' ? id : null).data;
  const choices: Record<RecordFilter, readonly {id: string; name: string}[]> = {
    warehouseId: warehouses,
    accountId: accounts,
    salespersonId: staff,
    categoryId: categories.filter(category => category.kind === categoryKind),
    taxRateId: taxRates.map(rate => ({id: rate.id, name: labelOf(rate.id)})),
    partnerId: partner ? [partner] : [],
    productId: product ? [product] : [],
  };
  return choices[filter];
}

export function ReportFilter({
  report: {side, needs, categoryKind},
  filter,
  id,
  onChange,
}: Props) {
  const {t} = useTranslation();
  const [visible, setVisible] = useState(false);
  const choices = useChoices(filter, id ?? null, categoryKind);

  const title =
    filter === 'partnerId' && side
      ? t(`reports.partners.${side}`)
      : t(`reports.filter.${filter}`);
  const chosen = choices.find(choice => choice.id === id)?.name;
  const all =
    filter === needs
      ? undefined
      : {label: t('common.all'), onPick: () => onChange(undefined)};
  const sheet = {visible, onClose: () => setVisible(false)};
  const picker = {
    ...sheet,
    none: all,
    canCreate: false,
    onPick: (record: {id: string}) => onChange(record.id),
  };

  function chooser() {
    if (filter === 'productId') return <ProductPicker {...picker} />;
    if (filter === 'partnerId')
      return (
        <PartnerPicker
          {...picker}
          active="any"
          title={title}
          kind={side && KINDS[side]}
        />
      );
    const options = choices.map(choice => ({
      value: choice.id,
      label: choice.name,
    }));
    return (
      <ChoiceSheet<string | undefined>
        {...sheet}
        title={title}
        options={
          all ? [{value: undefined, label: all.label}, ...options] : options
        }
        value={id}
        onChange={onChange}
      />
    );
  }

  return (
    <>
      <FilterChip
        title={title}
        chosen={id && (chosen ?? title)}
        onPress={() => setVisible(true)}
      />
      {chooser()}
    </>
  );
}
