import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, type InputModeOptions} from 'react-native';
import {Text} from '../../../../components/basics/Text';
import {Tap} from '../../../../components/buttons/Tap';
import {useFormat} from '../../../../hooks/useFormat';
import {classes} from '../../../../theme/classes';
import type {Tone} from '../../../../theme/colors';
import {useColors} from '../../../../theme/useColors';
import {useGrid, useGridState} from '../typing/gridContext';
import {PAYMENT, sameCell, type Cell, type Column} from '../typing/state';
import {useColumnNames} from './useColumnNames';
import {useGridInput} from './useGridInput';

const CHOSEN: Column[] = ['unit', 'taxRate', 'category', 'account'];
export const isChoice = (column: Column) => CHOSEN.includes(column);

interface Props extends Cell {
  value: string;
  note?: string | null;
  tone?: Tone;
  atLeft?: boolean;
}

/** A value that becomes a field when the cursor reaches it. */
export function EditCell({row, column, value, note, tone, atLeft}: Props) {
  'use memo';
  const {t} = useTranslation();
  const grid = useGrid();
  const cell = {row, column};
  const active = useGridState(({cursor}) => sameCell(cursor, cell));
  const refused = useGridState(
    ({faults}) => faults.find(fault => sameCell(fault, cell))?.text,
  );
  const shown = refused ?? value;
  const label = t('editor.labelled', {
    label: useColumnNames()(column),
    value: shown,
  });
  const align = atLeft ? 'text-left' : 'text-right';
  // Paid and Round off stand outside the table, so they look like fields and Tab stops at them.
  const alone = row === PAYMENT;

  if (active)
    return (
      <CellField
        label={label}
        shown={shown}
        align={align}
        invalid={Boolean(refused)}
        keys={isChoice(column) ? 'none' : column === 'lot' ? 'text' : 'decimal'}
      />
    );
  return (
    <Tap
      aria-label={note ? `${label}, ${note}` : label}
      tabIndex={alone ? 0 : -1}
      onPress={() => grid.moveTo(cell)}
      className={classes(
        'justify-center rounded-[10px] border px-[7px]',
        refused ? 'border-bad' : alone ? 'border-line' : 'border-transparent',
        alone && 'bg-canvas',
      )}
    >
      <Text
        variant="cell"
        tone={refused ? 'bad' : tone}
        numberOfLines={2}
        className={align}
      >
        {shown}
      </Text>
      {note ? (
        <Text variant="small" weight="regular" tone="muted" className={align}>
          {note}
        </Text>
      ) : null}
    </Tap>
  );
}

interface FieldProps {
  label: string;
  shown: string;
  align: string;
  invalid: boolean;
  keys: InputModeOptions;
}

/** It starts empty, with the value showing through, so that the first key replaces it as in a spreadsheet. */
function CellField({label, shown, align, invalid, keys}: FieldProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const grid = useGrid();
  const colors = useColors();
  const {field, input} = useGridInput('cell');
  const text = useGridState(state => state.text);
  const had = useGridState(
    ({cursor}) => cursor?.column === 'qty' && cursor.had,
  );

  useLayoutEffect(() => {
    grid.store.set({inCell: true});
    return () => grid.store.set({inCell: false});
  }, [grid]);

  return (
    <>
      <TextInput
        {...input}
        ref={field}
        aria-label={label}
        aria-invalid={invalid}
        inputMode={keys}
        value={text}
        placeholder={shown}
        placeholderTextColor={invalid ? colors.bad : colors.accent}
        onBlur={() => grid.after(() => {})}
        className={classes(
          'h-11 w-full rounded-[10px] border-2 bg-canvas px-1.5 font-regular text-[16px] text-ink web:outline-none',
          invalid ? 'border-bad' : 'border-brand',
          align,
        )}
      />
      {had ? (
        <Text variant="small" weight="regular" className="text-center">
          {t('desk.grid.had', {qty: format.qty(had)})}
        </Text>
      ) : null}
    </>
  );
}
