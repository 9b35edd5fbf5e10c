import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../components/choices/Chip';
import {useBatchText} from '../../parts/batches/useBatchText';

interface Props {
  line: GoodsLine;
  /** Some of it has yet to come. */
  short: boolean;
  onDate: (lineId: string) => void;
  onSplit: (lineId: string) => void;
}

/** The date of what has come of a dated product, and the way to start another. */
export function ArrivedBatch({line, short, onDate, onSplit}: Props) {
  const {t} = useTranslation();
  const {batchText} = useBatchText();
  const {id, expiresOn} = line;
  return (
    <View className="-mt-2 flex-row flex-wrap gap-x-2 px-3.5 pb-1">
      <Chip
        label={expiresOn ? batchText(line) : t('picking.giveDate')}
        icon="calendar-outline"
        invalid={!expiresOn}
        onPress={() => onDate(id)}
      />
      {expiresOn && short && (
        <Chip
          label={t('picking.anotherDate')}
          icon="add"
          onPress={() => onSplit(id)}
        />
      )}
    </View>
  );
}
