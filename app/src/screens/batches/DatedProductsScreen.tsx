import type {Product} from '@stockslip/core/records/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {Section} from '../../components/cards/Section';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {SettingsRow} from '../../components/cards/SettingsRow';
import {useToast} from '../../components/feedback/useToast';
import {ListRow} from '../../components/lists/ListRow';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useAttempt} from '../../hooks/useAttempt';
import {usePermissions} from '../../hooks/usePermissions';
import {useSession} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {idOf} from '../../parts/lists/listTable';
import {ProductPicker} from '../../parts/products/ProductPicker';
import {useProductSaver} from '../../parts/products/useProductSaver';
import {joinNotes} from '../../parts/records/joinNotes';
import {StockBadge} from '../../parts/stock/StockBadge';
import {useProductSearch} from '../../sync/useSearch';
import {useWarningDays} from './useWarningDays';

export function DatedProductsScreen({
  navigation,
}: ScreenProps<'DatedProducts'>) {
  const {t} = useTranslation();
  const toast = useToast();
  const attempt = useAttempt();
  const {can} = usePermissions();
  const {expiryDays} = useSession().company;
  const {update} = useProductSaver();
  const days = useWarningDays();
  const search = useProductSearch({dated: true});
  const [picking, setPicking] = useState(false);

  async function makeDated({id, name, service}: Product) {
    if (service)
      return toast({message: t('batches.isService', {name}), tone: 'caution'});
    await update(id, {dated: true});
    toast({message: t('batches.madeDated', {name}), tone: 'good'});
  }

  const header = Boolean(search.items?.length) && (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="hourglass-outline"
          label={t('batches.risk.title')}
          value={t('batches.risk.note')}
          onPress={() => navigation.navigate('Expiring')}
        />
        <SettingsRow
          icon="git-network-outline"
          label={t('batches.recall.title')}
          value={t('batches.recall.note')}
          onPress={() => navigation.navigate('Recall')}
        />
        {days.change && (
          <SettingsRow
            {...days.change}
            value={t('batches.daysAhead', {count: expiryDays})}
          />
        )}
      </SettingsGroup>
      <Section title={t('batches.datedProducts')}>
        {can('editProducts') && (
          <Text variant="caption">{t('batches.manyHint')}</Text>
        )}
      </Section>
    </>
  );

  return (
    <Screen
      title={t('batches.title')}
      scroll={false}
      footer={
        can('editProducts') && (
          <Button
            label={t('batches.makeDated')}
            icon="add"
            onPress={() => setPicking(true)}
          />
        )
      }
    >
      <PagedList
        {...search}
        header={header}
        keyOf={idOf}
        renderItem={product => (
          <ListRow
            chevron
            title={product.name}
            subtitle={joinNotes(product.code, product.spec)}
            badge={<StockBadge product={product} />}
            onPress={() =>
              navigation.navigate('ProductDetail', {id: product.id})
            }
          />
        )}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t('batches.noneDated')}
            message={t('batches.intro')}
          />
        }
      />
      <ProductPicker
        visible={picking}
        title={t('batches.makeDated')}
        onPick={product => attempt(() => makeDated(product))}
        onClose={() => setPicking(false)}
      />
      {days.sheet}
    </Screen>
  );
}
