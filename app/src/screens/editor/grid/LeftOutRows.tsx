import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {IconButton} from '../../../components/buttons/IconButton';
import {Card} from '../../../components/cards/Card';
import {Chip} from '../../../components/choices/Chip';
import {joinNotes} from '../../../parts/records/joinNotes';
import {classes} from '../../../theme/classes';
import {useGrid, useGridState} from './typing/gridContext';
import type {LeftOut} from './typing/state';

/** What was typed, scanned or pasted and did not become a line. It stays until it is corrected or dropped. */
export function LeftOutRows() {
  const {t} = useTranslation();
  const grid = useGrid();
  const rows = useGridState(state => state.leftOut);
  if (rows.length === 0) return null;
  const title = t('desk.grid.leftOut', {count: rows.length});

  return (
    <Card flush invalid label={title}>
      <View className="flex-row items-center gap-2 px-3.5">
        <Icon name="alert-circle" size={18} tone="bad" />
        <Text role="alert" variant="strong" className="flex-1">
          {title}
        </Text>
        <Chip
          label={t('desk.grid.dropAll')}
          onPress={() => grid.dismiss(rows)}
        />
      </View>
      <FlatList
        data={rows}
        keyExtractor={row => row.id}
        renderItem={({item}) => <LeftOutRow row={item} />}
        initialNumToRender={4}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        className="max-h-[122px]"
      />
    </Card>
  );
}

function LeftOutRow({row}: {row: LeftOut}) {
  const {t} = useTranslation();
  const grid = useGrid();
  const {id, number, name, aliases = [], cells, message, action} = row;
  const inHand = useGridState(
    ({correcting, cursor}) => id === correcting || id === cursor?.row,
  );

  return (
    <View
      role="group"
      aria-label={name}
      className={classes(
        'flex-row items-center gap-2 border-t border-muted/15 pl-3.5 pr-1',
        inHand && 'bg-chosen',
      )}
    >
      <View className="flex-1 py-1">
        <Text variant="cell" numberOfLines={2}>
          {joinNotes(
            number ? t('desk.grid.row', {number}) : null,
            name,
            ...aliases,
            ...Object.values(cells),
          )}
        </Text>
        <Text variant="caption" tone="bad">
          {message}
        </Text>
      </View>
      {action && <Chip label={action.label} onPress={() => grid.remedy(row)} />}
      <Chip label={t('desk.grid.correct')} onPress={() => grid.correct(row)} />
      <IconButton
        label={t('common.remove')}
        icon="close"
        size={18}
        tone="muted"
        onPress={() => grid.dismiss([row])}
      />
    </View>
  );
}
