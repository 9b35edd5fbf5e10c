import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {receives} from '@stockslip/core/drafts/lineBatches';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/basics/Badge';
import {Chip} from '../../../components/choices/Chip';
import {useBatchText} from '../../../parts/batches/useBatchText';
import {useEditor} from '../editorContext';

interface Props {
  line: GoodsLine;
  onPress: () => void;
}

/** On a purchase's dated line: its date and lot, or the way to give them. */
export function ReceivedBatch({line, onPress}: Props) {
  const {t} = useTranslation();
  const {batchText, urgencyOf} = useBatchText();
  if (!receives(useEditor().draft)) return null;
  const urgency = urgencyOf(line);

  return (
    <View
      pointerEvents="box-none"
      className="-mb-1.5 flex-row flex-wrap items-center gap-x-2"
    >
      <Chip
        icon="calendar-outline"
        label={line.expiresOn ? batchText(line) : t('batches.addDate')}
        selected={!line.expiresOn}
        onPress={onPress}
      />
      {urgency && (
        <View pointerEvents="none">
          <Badge {...urgency} />
        </View>
      )}
    </View>
  );
}
