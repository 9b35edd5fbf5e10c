import {STANDINGS} from '@stockslip/core/bills/bill';
import {DOCUMENT_STATUSES} from '@stockslip/core/documents/document';
import {DOCUMENT_TYPES} from '@stockslip/core/documents/types';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipRow} from '../../components/choices/ChipRow';
import {ChoiceFilter, FilterChip} from '../../components/choices/ChoiceFilter';
import {useFormat} from '../../hooks/useFormat';
import {usePermissions} from '../../hooks/usePermissions';
import {documentLooks} from '../../parts/documents/documentLooks';
import {PartnerPicker} from '../../parts/partners/PartnerPicker';
import {usePeriodText} from '../../parts/reports/usePeriodText';
import {usePartner} from '../../sync/useRecords';
import {DateFilterSheet} from './DateFilterSheet';
import type {DocumentFilters} from './filters';

type FilterName = 'dates' | 'partner';

interface Props {
  filters: DocumentFilters;
  onChange: (change: DocumentFilters) => void;
}

export const FilterChips = memo(function FilterChips({
  filters,
  onChange,
}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const periodText = usePeriodText();
  const {can, canRead} = usePermissions();
  const [open, setOpen] = useState<FilterName>();
  const {type, from, to, partnerId, status, standing} = filters;
  const {data: partner} = usePartner(partnerId ?? null);

  function datesText() {
    if (from && to) return periodText({from, to});
    if (from) return t('documents.since', {date: format.date(from)});
    return to && t('documents.until', {date: format.date(to)});
  }

  const chip = (name: FilterName, chosen: string | undefined) => (
    <FilterChip
      title={t(`documents.filters.${name}`)}
      chosen={chosen}
      onPress={() => setOpen(name)}
    />
  );

  const sheet = (name: FilterName) => ({
    visible: open === name,
    title: t(`documents.filters.${name}`),
    onClose: () => setOpen(undefined),
  });

  return (
    <>
      <ChipRow>
        <ChoiceFilter
          title={t('documents.filters.type')}
          options={DOCUMENT_TYPES.filter(canRead).map(value => ({
            value,
            label: t(`common.documentTiles.${value}`),
            icon: documentLooks[value].icon,
          }))}
          value={type}
          onChange={value => onChange({type: value})}
        />
        <ChoiceFilter
          title={t('documents.filters.status')}
          options={[
            ...(can('seeReceivables')
              ? (['unpaid', ...STANDINGS] as const)
              : []
            ).map(value => ({
              value,
              label: t(
                value === 'unpaid'
                  ? 'bills.unpaid'
                  : `bills.standings.${value}`,
              ),
            })),
            ...DOCUMENT_STATUSES.map(value => ({
              value,
              label: t(`documents.statuses.${value}`),
            })),
          ]}
          value={standing ?? status}
          onChange={value =>
            onChange(
              value === 'posted' || value === 'voided'
                ? {status: value, standing: undefined}
                : {status: undefined, standing: value},
            )
          }
        />
        {chip('dates', datesText())}
        {chip(
          'partner',
          partnerId && (partner?.name ?? t('documents.filters.partner')),
        )}
      </ChipRow>

      <DateFilterSheet
        {...sheet('dates')}
        value={{from, to}}
        onChange={onChange}
      />
      <PartnerPicker
        {...sheet('partner')}
        active="any"
        canCreate={false}
        none={{
          label: t('common.all'),
          onPick: () => onChange({partnerId: undefined}),
        }}
        onPick={({id}) => onChange({partnerId: id})}
      />
    </>
  );
});
