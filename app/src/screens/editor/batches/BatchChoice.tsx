import {batchKey, type BatchName} from '@stockslip/core/batches/batch';
import {countByBatch, goesByBatch} from '@stockslip/core/drafts/batchLines';
import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {drawsOnBatches, receives} from '@stockslip/core/drafts/lineBatches';
import {isCount} from '@stockslip/core/drafts/lines';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/choices/Chip';
import {ChipChoice} from '../../../components/choices/ChipChoice';
import {ChipRow} from '../../../components/choices/ChipRow';
import {newLineId} from '../../../features/drafts/newLineId';
import {useFormat} from '../../../hooks/useFormat';
import {heldBatches} from '../../../parts/batches/heldBatches';
import {useBatchText} from '../../../parts/batches/useBatchText';
import {joinNotes} from '../../../parts/records/joinNotes';
import type {StockedProduct} from '../../../sync/stockLevels';
import {useEditor} from '../editorContext';
import {useBatchesOffered} from './useBatchesOffered';

interface Props {
  line: GoodsLine;
  product?: StockedProduct | null;
  onChoose: (batch?: Partial<BatchName>) => void;
  /** Goes on to typing a date and lot. */
  onType: () => void;
  onClose: () => void;
}

const EXPIRED = 'alert-circle' as const;

/** In a dated line's sheet: which batch it means. */
export function BatchChoice({line, product, onChoose, onType, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {batchText, dateText, urgencyOf} = useBatchText();
  const {draft, type, edit} = useEditor();
  const offered = useBatchesOffered(draft, line, product);
  const label = t('batches.one');
  if (draft.ordering) return null;

  const typing = (text: string) => (
    <Chip icon="calendar-outline" label={text} onPress={onType} />
  );
  if (receives(draft))
    return (
      <ChipRow label={label}>
        {typing(line.expiresOn ? batchText(line) : t('batches.addDate'))}
      </ChipRow>
    );

  if (isCount(type)) {
    const apart = goesByBatch(draft, line.productId);
    const held = heldBatches(product, draft.warehouse?.id);
    return (
      <ChipRow label={label}>
        {apart || offered.length === 0 ? (
          typing(apart ? batchText(line) : t('batches.addDate'))
        ) : (
          <Chip
            icon="layers-outline"
            label={t('batches.countApart')}
            onPress={() => {
              edit(current => countByBatch(current, line, held, newLineId));
              onClose();
            }}
          />
        )}
      </ChipRow>
    );
  }

  const leaves = drawsOnBatches(draft);
  const isListed = offered.some(one => batchKey(one) === batchKey(line));
  const named: (Partial<BatchName> & {qty?: string})[] =
    line.expiresOn && !isListed
      ? [{expiresOn: line.expiresOn, lot: line.lot}, ...offered]
      : offered;
  if (leaves && named.length === 0) return null;
  const unnamed = draft.source ? 'asSource' : leaves ? 'soonest' : 'noDate';

  return (
    <ChipChoice
      label={label}
      options={[
        {value: '', label: t(`batches.${unnamed}`)},
        ...named.map(one => ({
          value: batchKey(one),
          label: joinNotes(
            dateText(one),
            one.lot,
            one.qty && `×${format.qty(one.qty)}`,
          ),
          icon: urgencyOf(one)?.tone === 'bad' ? EXPIRED : undefined,
        })),
      ]}
      value={batchKey(line)}
      onChange={key => onChoose(named.find(one => batchKey(one) === key))}
    >
      {!leaves && typing(t('batches.otherDate'))}
    </ChipChoice>
  );
}
