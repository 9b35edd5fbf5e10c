import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {SettingsRow} from '../../components/cards/SettingsRow';
import {ListRow} from '../../components/lists/ListRow';
import {Screen} from '../../components/screen/Screen';
import {Loaded} from '../../components/states/Loaded';
import {useCount} from '../../hooks/useCount';
import {useFormat} from '../../hooks/useFormat';
import {usePermissions} from '../../hooks/usePermissions';
import {useSession} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {PartnerPicker} from '../../parts/partners/PartnerPicker';
import {useNamedLists} from '../../parts/priceLists/useNamedLists';
import {CopyAge} from '../../parts/records/CopyAge';
import {InactiveBadge} from '../../parts/records/InactiveBadge';
import {joinNotes} from '../../parts/records/joinNotes';
import {useFirstPull, usePull} from '../../sync/useSync';
import {PriceLimitSheet} from './PriceLimitSheet';
import {PriceListSheet} from './PriceListSheet';
import {useCustomerCounts} from './useCustomerCounts';

export function PriceListsScreen({navigation}: ScreenProps<'PriceLists'>) {
  const {t} = useTranslation();
  const {all, termsOf} = useNamedLists();
  const {can} = usePermissions();
  const {priceLimit} = useSession().company;
  const {error} = useFirstPull();
  const counted = useCount();
  const customersOn = useCustomerCounts();
  const format = useFormat();
  const pull = usePull();
  const [sheet, setSheet] = useState<'list' | 'customer' | 'limit'>();
  const close = () => setSheet(undefined);
  const openList = ({id}: {id: string}) =>
    navigation.navigate('PriceList', {id});

  return (
    <Screen
      title={t('priceLists.title')}
      onRefresh={pull}
      menu={
        can('setPrices')
          ? [
              {
                label: t('imports.prices.title'),
                icon: 'cloud-upload-outline',
                onPress: () => navigation.navigate('Import', {kind: 'prices'}),
              },
            ]
          : undefined
      }
      footer={
        can('setPrices') && (
          <Button
            label={t('priceLists.create')}
            icon="add"
            onPress={() => setSheet('list')}
          />
        )
      }
    >
      <CopyAge />
      <Text variant="caption">{t('priceLists.intro')}</Text>
      <Loaded
        query={{data: all.length > 0 ? all : undefined, error, refetch: pull}}
      >
        {lists =>
          lists.map(list => (
            <ListRow
              key={list.id}
              icon="pricetags-outline"
              title={list.name}
              subtitle={joinNotes(
                termsOf(list),
                customersOn(list.id) > 0 &&
                  t('priceLists.customerCount', counted(customersOn(list.id))),
              )}
              badge={<InactiveBadge record={list} />}
              chevron
              onPress={() => openList(list)}
            />
          ))
        }
      </Loaded>
      <SettingsGroup title={t('common.more')}>
        <SettingsRow
          icon="person-outline"
          label={t('priceLists.screen.customer')}
          value={t('priceLists.about.customer')}
          onPress={() => setSheet('customer')}
        />
        {can('manageCompany') && (
          <SettingsRow
            icon="trending-down-outline"
            label={t('priceLists.limit.title')}
            value={
              priceLimit
                ? t('priceLists.limit.upTo', {
                    share: format.percent(priceLimit),
                  })
                : t('priceLists.limit.none')
            }
            onPress={() => setSheet('limit')}
          />
        )}
      </SettingsGroup>
      {sheet === 'list' && (
        <PriceListSheet onSaved={openList} onClose={close} />
      )}
      {sheet === 'limit' && <PriceLimitSheet onClose={close} />}
      <PartnerPicker
        visible={sheet === 'customer'}
        kind="customer"
        onClose={close}
        onPick={({id}) =>
          navigation.navigate('SpecialPrices', {kind: 'customer', id})
        }
      />
    </Screen>
  );
}
