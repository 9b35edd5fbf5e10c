import {useCallback, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../../components/basics/Icon';
import {OnTint} from '../../../../components/basics/Text';
import {Tap} from '../../../../components/buttons/Tap';
import {Chip} from '../../../../components/choices/Chip';
import {useLiveRead} from '../../../../sync/useLiveRead';
import type {CatalogueTable} from '../../../../sync/writes';
import {classes} from '../../../../theme/classes';
import {Problem} from '../../Problem';
import {useGrid, useGridState} from '../typing/gridContext';
import type {Cursor} from '../typing/state';
import {isChoice} from './EditCell';
import {useColumnNames} from './useColumnNames';

export interface GridColumn<Key extends string> {
  key: Key;
  title: string;
  /** Left out, it takes the room that remains. */
  width?: number;
  atLeft?: boolean;
}

export const boxOf = ({width}: GridColumn<string>) =>
  width ? {width} : {flex: 1};

interface Props<Key extends string> {
  line: {id: string};
  index: number;
  name: string;
  columns: readonly GridColumn<Key>[];
  cells: Record<Key, ReactNode>;
  /** What the columns have no room for. */
  under?: ReactNode;
  /** What the server has against the line. */
  refusal: ReactNode;
}

export function GridRow<Key extends string>({
  line,
  index,
  name,
  columns,
  cells,
  under,
  refusal,
}: Props<Key>) {
  const {t} = useTranslation();
  const grid = useGrid();
  const cursor = useGridState(state =>
    state.cursor?.row === line.id ? state.cursor : null,
  );
  const faulty = useGridState(({faults}) =>
    faults.some(({row}) => row === line.id),
  );
  const choosing = cursor && isChoice(cursor.column);

  return (
    <View
      role="row"
      aria-label={name}
      aria-rowindex={index + 2}
      className={classes(
        'border-b border-muted/15 px-2',
        cursor && 'bg-chosen',
      )}
    >
      <View className="min-h-[52px] flex-row items-center py-1">
        {columns.map(column => (
          <View
            key={column.key}
            role="cell"
            style={boxOf(column)}
            className="flex-row items-center"
          >
            <View className="flex-1">
              <OnTint value={Boolean(cursor)}>{cells[column.key]}</OnTint>
            </View>
            {cursor && !column.width && (
              <Tap
                aria-label={t('common.remove')}
                tabIndex={-1}
                onPress={() => grid.onLine('remove', line.id)}
                className="items-center justify-center rounded-[10px]"
              >
                <Icon name="trash-outline" size={18} tone="muted" />
              </Tap>
            )}
          </View>
        ))}
      </View>
      {under && (
        <View role="cell" className="-mt-1 px-2 pb-1.5">
          <OnTint value={Boolean(cursor)}>{under}</OnTint>
        </View>
      )}
      {(choosing || faulty || refusal) && (
        <View role="cell" className="max-w-[480px] gap-1 self-end px-2 pb-2">
          {choosing && <Choices cursor={cursor} line={line} />}
          <Faults row={line.id} />
          {refusal}
        </View>
      )}
    </View>
  );
}

/** What is wrong with the text in a row's cells. */
export function Faults({row}: {row: string}) {
  const nameOf = useColumnNames();
  return useGridState(state => state.faults)
    .filter(fault => fault.row === row)
    .map(({column, message}) => (
      <Problem key={column} label={nameOf(column)} message={message} />
    ));
}

const PRODUCTS: CatalogueTable[] = ['products'];

function Choices({cursor, line}: {cursor: Cursor; line: {id: string}}) {
  const grid = useGrid();
  const {data, stale} = useLiveRead(
    PRODUCTS,
    useCallback(
      () => grid.choices({...cursor, row: line.id}),
      [grid, cursor, line],
    ),
  );
  return (
    <View className="min-h-11 flex-row flex-wrap justify-end gap-x-2">
      {data?.map(({label, selected, edit}) => (
        <Chip
          key={label}
          label={label}
          selected={selected}
          onPress={() => !stale && grid.choose(cursor, edit)}
        />
      ))}
    </View>
  );
}
