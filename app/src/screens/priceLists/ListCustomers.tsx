import type {PriceList} from '@stockslip/core/prices/priceLists';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../components/buttons/IconButton';
import {Card} from '../../components/cards/Card';
import {SearchField} from '../../components/inputs/SearchField';
import {ListRow} from '../../components/lists/ListRow';
import {ListTools} from '../../components/lists/ListTools';
import {PagedList} from '../../components/lists/PagedList';
import {EmptyState} from '../../components/states/EmptyState';
import {usePermissions} from '../../hooks/usePermissions';
import {useAppNavigation} from '../../navigation/types';
import {partnerIcons} from '../../parts/partners/partnerIcons';
import {NoMatches} from '../../parts/records/NoMatches';
import {usePartnerSearch} from '../../sync/useSearch';
import {useMoveCustomer} from './useMoveCustomer';

interface Props {
  list: PriceList;
  heading: ReactNode;
  filters: ReactNode;
}

export function ListCustomers({list, heading, filters}: Props) {
  const {t} = useTranslation();
  const {can} = usePermissions();
  const {navigate} = useAppNavigation();
  const move = useMoveCustomer();
  const [q, setQ] = useState('');
  const search = usePartnerSearch({q, priceListId: list.id});

  return (
    <PagedList
      {...search}
      header={
        <>
          {heading}
          <ListTools
            search={
              <SearchField
                value={q}
                onChangeText={setQ}
                placeholder={t('partners.search')}
              />
            }
            filters={filters}
          />
        </>
      }
      keyOf={({id}) => id}
      renderItem={partner => (
        <Card flush className="flex-row items-center pr-1.5">
          <View className="flex-1">
            <ListRow
              bare
              icon={partnerIcons[partner.kind]}
              title={partner.name}
              subtitle={partner.phone}
              onPress={() => navigate('PartnerDetail', {id: partner.id})}
            />
          </View>
          {can('setPrices') && (
            <IconButton
              label={t('priceLists.customer.remove', {name: partner.name})}
              icon="close"
              onPress={() => move(partner, null)}
            />
          )}
        </Card>
      )}
      empty={
        q ? (
          <NoMatches q={q} />
        ) : (
          <EmptyState
            icon="people-outline"
            title={t('priceLists.customer.none')}
            message={t('priceLists.customer.about')}
          />
        )
      }
    />
  );
}
