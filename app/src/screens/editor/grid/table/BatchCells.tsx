import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {receives} from '@stockslip/core/drafts/lineBatches';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../../components/basics/Text';
import {useBatchText} from '../../../../parts/batches/useBatchText';
import {useExpiryEntry} from '../../../../parts/batches/useExpiryEntry';
import {BatchNote} from '../../batches/BatchNote';
import {useEditor} from '../../editorContext';
import {EditCell} from './EditCell';

/** Under a dated line: on a purchase its date and lot, and elsewhere the batches that it moves. */
export function BatchCells({line}: {line: GoodsLine}) {
  const {t} = useTranslation();
  const {placeholder} = useExpiryEntry();
  const {dateText, urgencyOf} = useBatchText();
  if (!receives(useEditor().draft)) return <BatchNote line={line} />;
  const urgency = urgencyOf(line);

  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text variant="caption">{t('batches.expiresOn')}</Text>
      <View className="w-40">
        <EditCell
          atLeft
          row={line.id}
          column="expiresOn"
          value={line.expiresOn ? dateText(line) : placeholder}
          note={urgency?.label}
          tone={line.expiresOn ? urgency?.tone : 'caution'}
        />
      </View>
      <Text variant="caption">{t('batches.lot')}</Text>
      <View className="w-48">
        <EditCell
          atLeft
          row={line.id}
          column="lot"
          value={line.lot ?? '–'}
          tone={line.lot ? undefined : 'muted'}
        />
      </View>
    </View>
  );
}
