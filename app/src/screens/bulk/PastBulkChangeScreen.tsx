import type {PastProduct} from '@stockslip/core/api/bulk';
import {repricedLabels} from '@stockslip/core/bulk/repricedLabels';
import {mayTake} from '@stockslip/core/bulk/steps';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/basics/Badge';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {useConfirm} from '../../components/feedback/useConfirm';
import {useToast} from '../../components/feedback/useToast';
import {ListRow} from '../../components/lists/ListRow';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {useAttempt} from '../../hooks/useAttempt';
import {useCount} from '../../hooks/useCount';
import {useFormat} from '../../hooks/useFormat';
import {usePermissions} from '../../hooks/usePermissions';
import type {ScreenProps} from '../../navigation/types';
import {useLabelsAction} from '../../parts/products/useLabelsAction';
import {joinNotes} from '../../parts/records/joinNotes';
import {
  useGetBulkChangeQuery,
  useUndoBulkChangeMutation,
} from '../../services/bulkApi';
import {useProducts} from '../../sync/useRecords';
import {usePull} from '../../sync/useSync';
import {StepsCard} from './StepsCard';

function PastCard({product}: {product: PastProduct}) {
  const {t} = useTranslation();
  const {state} = product;
  return (
    <StepsCard
      product={product}
      badge={
        state !== 'applied' && (
          <Badge
            label={t(`bulk.past.states.${state}`)}
            tone={state === 'undone' ? 'accent' : 'caution'}
          />
        )
      }
    />
  );
}

/** What a change to many products did, just after it or from Activity. */
export function PastBulkChangeScreen({route}: ScreenProps<'PastBulkChange'>) {
  const params = {id: route.params.id};
  const {t} = useTranslation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const counted = useCount();
  const format = useFormat();
  const pull = usePull();
  const toast = useToast();
  const {roles} = usePermissions();
  const labelsOf = useLabelsAction();
  const {
    currentData: past,
    error,
    refetch,
    isFetching,
  } = useGetBulkChangeQuery({params});
  const [undoChange, {isLoading}] = useUndoBulkChangeMutation();

  const standing =
    past?.products.filter(({state}) => state === 'applied') ?? [];
  const mayUndo =
    standing.length > 0 &&
    standing.every(({lines}) => lines.every(({step}) => mayTake(roles, step)));
  const records = useProducts(standing.map(({productId}) => productId)).data;
  const products = standing.flatMap(one =>
    repricedLabels(one, records?.[one.productId]?.packs),
  );
  const [labels] = products.length > 0 ? labelsOf({products}) : [];

  async function undo() {
    const agreed = await confirm({
      title: t('bulk.past.question'),
      message: `${t('bulk.past.toRestore', counted(standing.length))} ${t('bulk.past.toKeep')}`,
      confirmLabel: t('common.undo'),
      destructive: true,
    });
    if (!agreed) return;
    await attempt(async () => {
      await undoChange({params}).unwrap();
      void pull();
      await refetch();
      toast({message: t('bulk.past.done'), tone: 'good'});
    });
  }

  return (
    <Screen
      title={t('bulk.past.title')}
      scroll={false}
      footer={
        (mayUndo || labels) && (
          <ButtonRow>
            {mayUndo && (
              <Button
                variant="secondary"
                icon="arrow-undo-outline"
                label={t('common.undo')}
                busy={isLoading || isFetching}
                onPress={undo}
              />
            )}
            {labels && <Button {...labels} />}
          </ButtonRow>
        )
      }
    >
      <PagedList
        readOnly
        items={past?.products}
        error={error}
        onRefresh={refetch}
        keyOf={({productId}) => productId}
        renderItem={product => <PastCard product={product} />}
        empty={null}
        header={
          past && (
            <ListRow
              icon={
                standing.length > 0
                  ? 'checkmark-circle-outline'
                  : 'time-outline'
              }
              iconTone={standing.length > 0 ? 'good' : 'accent'}
              title={t(`bulk.past.kinds.${past.kind}`)}
              subtitle={joinNotes(
                t('tables.products', counted(past.products.length)),
                past.staffName,
                format.dateTime(past.createdAt),
              )}
            >
              {mayUndo && <Text variant="caption">{t('bulk.past.later')}</Text>}
            </ListRow>
          )
        }
      />
    </Screen>
  );
}
