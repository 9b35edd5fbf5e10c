import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../components/basics/Badge';
import {IconTile} from '../../components/basics/IconTile';
import {Text} from '../../components/basics/Text';
import {Card} from '../../components/cards/Card';
import {Section} from '../../components/cards/Section';
import {Notice} from '../../components/feedback/Notice';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {DisposalButtons} from '../../parts/batches/DisposalButtons';
import {useBatchText} from '../../parts/batches/useBatchText';
import {RecordHeading} from '../../parts/records/RecordHeading';
import {useStockText} from '../../parts/stock/useStockText';
import type {RecallRow} from './recallRows';
import {TraderCard} from './TraderCard';

const WHEN_EMPTY = {
  left: 'noneLeft',
  suppliers: 'noSuppliers',
  customers: 'noCustomers',
} as const;

export function RecallItem({row}: {row: RecallRow}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {unitOf, withUnit} = useStockText();
  const {batchText, urgencyOf} = useBatchText();
  const {batch} = row;
  const {productId, expiresOn, lot, unit} = batch;

  switch (row.kind) {
    case 'batch': {
      const urgency = urgencyOf(batch);
      return (
        <RecordHeading
          picture={<IconTile icon="git-network-outline" />}
          name={batch.name}
          note={batchText(batch)}
          badges={urgency && <Badge {...urgency} />}
        />
      );
    }
    case 'heading': {
      const rows = batch[row.of];
      return (
        <Section title={t(`batches.recall.${row.of}`)}>
          {!rows?.length && (
            <Text tone="muted">
              {t(`batches.recall.${rows ? WHEN_EMPTY[row.of] : 'hidden'}`)}
            </Text>
          )}
        </Section>
      );
    }
    case 'left': {
      const {warehouseId, name, qty} = row.place;
      return (
        <Card flush label={name}>
          <ListRow
            bare
            title={name}
            value={format.qty(qty)}
            valueNote={unitOf(qty, unit)}
          />
          <View className="-mt-2 px-3.5 pb-2">
            <DisposalButtons
              recalled
              batch={{productId, warehouseId, expiresOn, lot, qty}}
              neverBought={batch.suppliers?.length === 0}
            />
          </View>
        </Card>
      );
    }
    case 'trader':
      return (
        <TraderCard
          trader={row.trader}
          unit={unit}
          nameless={t(
            `batches.recall.${row.of === 'customers' ? 'walkIns' : 'noSupplier'}`,
          )}
        />
      );
    case 'untraced':
      return (
        <Notice
          tone="caution"
          message={t('batches.recall.untraced', {
            qty: withUnit(batch.untraced, unit),
          })}
        />
      );
  }
}
