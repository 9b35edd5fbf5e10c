import {namedOf} from '@stockslip/core/drafts/draft';
import {pickingSlip} from '@stockslip/core/picking/paper';
import {pickingWords} from '@stockslip/core/picking/words';
import {mayPost} from '@stockslip/core/roles/ownPlaces';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {ChipRow} from '../../components/choices/ChipRow';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {
  loadingDraft,
  readPickingRows,
} from '../../features/picking/pickingDrafts';
import {useStartPicking} from '../../features/picking/useStartPicking';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {useSession} from '../../hooks/useSession';
import {useToday} from '../../hooks/useToday';
import type {ScreenProps} from '../../navigation/types';
import {usePdfActions} from '../../parts/pdf/usePdfActions';
import {usePageSetup} from '../../printing/usePageSetup';
import {useWording} from '../../printing/useWording';
import {request} from '../../services/api';
import type {Catalogue} from '../../sync/catalogue';
import {useCatalogue} from '../../sync/useCatalogue';
import {useLiveRead} from '../../sync/useLiveRead';
import {usePull} from '../../sync/useSync';
import type {CatalogueTable} from '../../sync/writes';
import {ChoiceBar} from './ChoiceBar';
import {ListNotices} from './ListNotices';
import {PickingRowCard} from './PickingRowCard';
import {PlaceChoice} from './PlaceChoice';
import {useChosenOrders} from './useChosenOrders';

const STOCKED: CatalogueTable[] = ['products', 'stock'];

export function PickingListScreen({navigation}: ScreenProps<'PickingList'>) {
  const {t} = useTranslation();
  const {staff} = useSession();
  const language = useLanguage();
  const format = useFormat();
  const onPaper = useWording(usePageSetup().language);
  const today = useToday();
  const catalogue = useCatalogue();
  const pull = usePull();
  const {share} = usePdfActions();
  const {open} = useStartPicking();
  const chosen = useChosenOrders();
  const {orders, from, warehouses} = chosen;
  const [askedVanId, setVanId] = useState<string | null>();
  const list = useLiveRead(
    STOCKED,
    useCallback(
      (catalogue: Catalogue) => readPickingRows(catalogue, orders, today),
      [orders, today],
    ),
    true,
  );

  const rows = chosen.loaded ? list.data : undefined;
  const vans = warehouses.filter(({id}) => id !== from?.id);
  const vanId = askedVanId === undefined ? chosen.usualVanId : askedVanId;
  const van = vans.find(({id}) => id === vanId);
  const picks = mayPost(staff, {type: 'transfer', warehouseId: from?.id});
  const [first, ...others] = orders;
  const ready = first && rows && rows.length > 0;
  const optionsOf = (places: typeof warehouses) =>
    places.map(({id, name}) => ({value: id, label: name}));

  const start = (screen?: 'Editor') => () =>
    first &&
    open(
      loadingDraft(
        [first, ...others],
        van ? namedOf(van) : null,
        today,
        catalogue,
      ),
      screen,
    );
  const print = {
    label: t('common.print'),
    icon: 'print-outline' as const,
    async onPress() {
      const now = await readPickingRows(catalogue, orders, today);
      navigation.navigate('PrintPreview', {
        slip: pickingSlip({date: today, orders, rows: now}, onPaper),
      });
    },
  };
  const pdf = share(
    {title: pickingWords[language].title, subtitle: format.date(today)},
    options =>
      request('makePickingListPdf', {
        body: {...options, orderIds: orders.map(order => order.id)},
      }),
  );
  const load = {
    label: t('picking.list.loadAll'),
    icon: 'swap-horizontal-outline' as const,
    onPress: start('Editor'),
  };

  return (
    <Screen
      title={t('picking.list.title')}
      scroll={false}
      menu={ready ? [pdf, ...(picks && van ? [load] : [])] : undefined}
      footer={
        ready && (
          <ButtonRow>
            <Button {...print} variant={picks ? 'secondary' : 'primary'} />
            {picks && (
              <Button label={t('picking.list.start')} onPress={start()} />
            )}
          </ButtonRow>
        )
      }
    >
      <PagedList
        readOnly
        items={rows}
        error={chosen.error ?? list.error}
        onRefresh={pull}
        keyOf={row => row.product.id}
        renderItem={row => <PickingRowCard row={row} />}
        toolbar={
          <>
            <ChoiceBar {...chosen} />
            {vans.length > 0 && (
              <ChipRow label={t('picking.list.route')}>
                <PlaceChoice
                  title={t('picking.list.from')}
                  icon="business-outline"
                  options={optionsOf(warehouses)}
                  value={from?.id ?? null}
                  onChange={id => chosen.setFromId(id ?? undefined)}
                />
                {picks && (
                  <PlaceChoice
                    title={t('picking.list.van')}
                    icon="car-outline"
                    options={[
                      {value: null, label: t('picking.list.noVan')},
                      ...optionsOf(vans),
                    ]}
                    value={van?.id ?? null}
                    onChange={setVanId}
                  />
                )}
              </ChipRow>
            )}
          </>
        }
        header={
          chosen.loadings.length + chosen.elsewhere.length + chosen.leftOut >
            0 && <ListNotices {...chosen} />
        }
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            title={t('picking.list.none')}
            message={t('picking.list.noneHint')}
          />
        }
      />
    </Screen>
  );
}
