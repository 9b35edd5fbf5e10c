import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {classes} from '../../theme/classes';
import {Icon} from '../basics/Icon';
import {OnTint} from '../basics/Text';
import type {Action} from '../buttons/action';
import {Tap} from '../buttons/Tap';
import {TickMark} from '../choices/CheckRow';
import {ActionSheet} from '../overlays/ActionSheet';
import {Cell} from './Cell';
import type {SizedColumn} from './columns';

interface Props<Row> {
  row: Row;
  rowKey: string;
  index: number;
  columns: SizedColumn<Row>[];
  chosen: boolean;
  /** Undefined where rows cannot be ticked. */
  ticked?: boolean;
  /** Tab stops at one row only, and the arrows lead to the others. */
  tabStop: boolean;
  actionsOf?: (row: Row) => Action[];
  onPress: (row: Row, key: string) => void;
  onMount: (key: string, view: View | null) => void;
}

function RowOfCells<Row>({
  row,
  rowKey,
  index,
  columns,
  chosen,
  ticked,
  tabStop,
  actionsOf,
  onPress,
  onMount,
}: Props<Row>) {
  const {t} = useTranslation();
  const [menuOpen, setMenuOpen] = useState(false);
  const actions = actionsOf?.(row);
  const name = columns.find(({kind}) => kind === 'name')?.text(row) || '';
  const tabIndex = tabStop ? 0 : -1;

  return (
    <Pressable
      ref={view => onMount(rowKey, view)}
      role="row"
      accessible={false}
      aria-rowindex={index + 2}
      aria-current={chosen || undefined}
      tabIndex={tabIndex}
      onPress={() => onPress(row, rowKey)}
      className={classes(
        'min-h-[50px] flex-row items-center border-b border-muted/15 px-2 active:opacity-70',
        chosen && 'bg-chosen',
      )}
    >
      {ticked !== undefined && (
        <View role="cell" className="w-11">
          <Tap
            role="checkbox"
            aria-label={name}
            aria-checked={ticked}
            tabIndex={-1}
            onPress={() => onPress(row, rowKey)}
            className="items-center justify-center rounded-control"
          >
            <TickMark role="checkbox" checked={ticked} />
          </Tap>
        </View>
      )}
      <OnTint value={chosen}>
        {columns.map(column => (
          <Cell key={column.key} column={column} row={row} />
        ))}
      </OnTint>
      {actions && (
        <View role="cell" className="w-11">
          {actions.length > 0 && (
            <Tap
              aria-label={t('common.actionsFor', {name})}
              tabIndex={tabIndex}
              onPress={() => setMenuOpen(true)}
              className="items-center justify-center rounded-control"
            >
              <Icon name="ellipsis-vertical" size={18} tone="muted" />
            </Tap>
          )}
          {menuOpen && (
            <ActionSheet
              visible
              title={name}
              actions={actions}
              onClose={() => setMenuOpen(false)}
            />
          )}
        </View>
      )}
    </Pressable>
  );
}

export const BodyRow = memo(RowOfCells) as typeof RowOfCells;
