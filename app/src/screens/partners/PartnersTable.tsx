import type {Side} from '@stockslip/core/documents/types';
import {dec, ZERO} from '@stockslip/core/numbers/decimal';
import {SIDE_OF} from '@stockslip/core/records/partners';
import type {Partner} from '@stockslip/core/records/schemas';
import {canSeeBalance} from '@stockslip/core/roles/permissions';
import {useTranslation} from 'react-i18next';
import type {Column, Columns} from '../../components/table/columns';
import {PagedTable} from '../../components/table/PagedTable';
import {useCount} from '../../hooks/useCount';
import {useFormat} from '../../hooks/useFormat';
import {usePermissions} from '../../hooks/usePermissions';
import type {ListTableProps} from '../../parts/lists/listTable';
import {balancesOf} from '../../parts/partners/balances';
import {usePartnerText} from '../../parts/partners/usePartnerText';
import {joinNotes} from '../../parts/records/joinNotes';
import type {Catalogue} from '../../sync/catalogue';
import type {PartnerFilter} from '../../sync/search';
import {PARTNERS} from '../../sync/useSearch';
import {useTotals} from '../../sync/useTotals';
import {usePartnerActions} from './usePartnerActions';

type Props = ListTableProps<Partner, 'partners'> & {filter: PartnerFilter};

const TONES = {owed: 'ink', credit: 'good', settled: 'muted'} as const;

const addUp = (catalogue: Catalogue, filter: PartnerFilter) =>
  catalogue.partnerTotals(filter);

const stateOf = (partner: Partner, side: Side) =>
  balancesOf(partner).find(balance => balance.side === side)?.state;

export function PartnersTable({filter, ...list}: Props) {
  'use memo';
  const {t} = useTranslation();
  const counted = useCount();
  const format = useFormat();
  const {roles} = usePermissions();
  const {creditDays} = usePartnerText();
  const actionsOf = usePartnerActions();
  const totals = useTotals(PARTNERS, filter, addUp);
  const {kind} = filter;

  const shows = (side: Side) =>
    canSeeBalance(roles, side) && (!kind || SIDE_OF[kind] === side);
  const balanceText = (figure: string) =>
    dec(figure).lt(ZERO)
      ? t('reports.credit', {amount: format.amount(dec(figure).neg())})
      : format.amount(figure);

  const balance = (side: Side): Column<Partner> => ({
    key: side,
    title: t(`partners.balance.${side}.label`),
    kind: 'figure',
    strong: true,
    text: partner => stateOf(partner, side) && balanceText(partner[side]!),
    tone: partner => TONES[stateOf(partner, side) ?? 'settled'],
  });

  const columns: Columns<Partner> = [
    {
      key: 'name',
      title: t('common.name'),
      kind: 'name',
      text: ({name}) => name,
      note: ({active, contact}) =>
        joinNotes(!active && t('common.inactive'), contact),
    },
    {
      key: 'kind',
      title: t('partners.kind'),
      kind: 'fact',
      text: partner => t(`partners.kindChoice.${partner.kind}`),
      spare: 1,
    },
    {
      key: 'phone',
      title: t('partners.phone'),
      kind: 'fact',
      text: ({phone}) => phone,
      tone: () => 'muted',
      spare: 2,
    },
    {
      key: 'creditDays',
      title: t('partners.creditDays'),
      kind: 'figure',
      text: creditDays,
      spare: 3,
    },
    shows('receivable') && {
      key: 'creditLimit',
      title: t('partners.creditLimit'),
      kind: 'figure',
      text: ({creditLimit}) => creditLimit && format.amount(creditLimit),
      spare: 4,
    },
    ...Object.values(SIDE_OF).filter(shows).map(balance),
  ];

  return (
    <PagedTable
      {...list}
      label={t('common.places.Partners')}
      columns={columns}
      filteredBy={filter}
      actionsOf={actionsOf}
      totals={
        totals && {
          rows: totals.count,
          label: t('tables.partners', counted(totals.count)),
          figures: {
            receivable: balanceText(totals.receivable),
            payable: balanceText(totals.payable),
          },
        }
      }
    />
  );
}
