import {isBaseList, type PriceList} from '@stockslip/core/prices/priceLists';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '../../components/basics/IconTile';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {Screen} from '../../components/screen/Screen';
import {useCount} from '../../hooks/useCount';
import {usePermissions} from '../../hooks/usePermissions';
import type {ScreenProps} from '../../navigation/types';
import {PartnerPicker} from '../../parts/partners/PartnerPicker';
import {PriceListPdfButton} from '../../parts/priceLists/PriceListPdfButton';
import {usePriceEditing} from '../../parts/priceLists/usePriceEditing';
import {useNamedLists} from '../../parts/priceLists/useNamedLists';
import {InactiveBadge} from '../../parts/records/InactiveBadge';
import {joinNotes} from '../../parts/records/joinNotes';
import {RecordHeading} from '../../parts/records/RecordHeading';
import {RecordScreen} from '../../parts/records/RecordScreen';
import {useRecordActions} from '../../parts/records/useRecordActions';
import {usePriceNote} from '../../parts/tax/usePriceNote';
import {ListCustomers} from './ListCustomers';
import {PriceListSheet} from './PriceListSheet';
import {SpecialPriceList} from './SpecialPriceList';
import {useCustomerCounts} from './useCustomerCounts';
import {useMoveCustomer} from './useMoveCustomer';
import {usePriceListSaver} from './usePriceListSaver';

function PriceListPage({list}: {list: PriceList}) {
  const {t} = useTranslation();
  const {can} = usePermissions();
  const {termsOf} = useNamedLists();
  const counted = useCount();
  const customers = useCustomerCounts()(list.id);
  const move = useMoveCustomer();
  const priceNote = usePriceNote();
  const [tab, setTab] = useState<'prices' | 'customers'>('prices');
  const [sheet, setSheet] = useState<'edit' | 'customer'>();
  const close = () => setSheet(undefined);
  const of = {kind: 'list', id: list.id} as const;
  const {add, open, sheets} = usePriceEditing(of);
  const isBase = isBaseList(list.id);
  const actionsFor = useRecordActions<PriceList>({
    mayEdit: () => can('setPrices') && !isBase,
    nameOf: ({name}) => name,
    edit: () => setSheet('edit'),
    update: usePriceListSaver().update,
    obstacle: () => customers > 0 && t('priceLists.inUse', counted(customers)),
  });

  const above = {
    heading: (
      <RecordHeading
        picture={<IconTile icon="pricetags-outline" />}
        name={list.name}
        note={joinNotes(termsOf(list), priceNote(`${list.base}Price`))}
        badges={<InactiveBadge record={list} />}
      />
    ),
    filters: (
      <ChipChoice
        label={t('lists.show')}
        options={[
          {
            value: 'prices' as const,
            label: t(isBase ? 'priceLists.breaks' : 'priceLists.ownPrices'),
          },
          {
            value: 'customers' as const,
            label: t('priceLists.customerCount', counted(customers)),
          },
        ]}
        value={tab}
        onChange={setTab}
      />
    ),
  };

  return (
    <Screen
      title={t('priceLists.one')}
      scroll={false}
      span="page"
      menu={actionsFor(list)}
      footer={
        list.active && (
          <ButtonRow>
            <PriceListPdfButton {...of} name={list.name} />
            {add && tab === 'prices' && <Button {...add} />}
            {add && tab === 'customers' && (
              <Button
                label={t('priceLists.customer.add')}
                icon="add"
                onPress={() => setSheet('customer')}
              />
            )}
          </ButtonRow>
        )
      }
    >
      {tab === 'prices' ? (
        <SpecialPriceList
          {...above}
          of={of}
          about={t(`priceLists.about.${isBase ? 'base' : 'list'}`)}
          open={open}
        />
      ) : (
        <ListCustomers {...above} list={list} />
      )}
      {sheets}
      {sheet === 'edit' && <PriceListSheet list={list} onClose={close} />}
      <PartnerPicker
        visible={sheet === 'customer'}
        kind="customer"
        onClose={close}
        onPick={customer => move(customer, list)}
      />
    </Screen>
  );
}

export function PriceListScreen({route}: ScreenProps<'PriceList'>) {
  const {t} = useTranslation();
  const list = useNamedLists().listOf(route.params.id) ?? null;
  return (
    <RecordScreen title={t('priceLists.one')} query={{data: list}}>
      {found => <PriceListPage key={found.id} list={found} />}
    </RecordScreen>
  );
}
