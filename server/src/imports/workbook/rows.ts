import {tooFarRight} from '@stockslip/core/imports/gatherLines';
import {LIMITS} from '@stockslip/core/imports/limits';
import type {Cell} from '@stockslip/core/imports/table';
import {unreadable} from '@stockslip/core/imports/wording';
import type {Format} from './formats';
import type {XmlReader} from './parts';
import {cellText, gatherText} from './texts';

/** What cells name by number. */
export interface Shared {
  texts: string[];
  formats: (Format | undefined)[];
}

const ADDRESS = /^[A-Z]{1,9}\d{1,9}$/;

function sound<Value>(value: Value | undefined, isSound = value !== undefined) {
  if (!isSound) throw unreadable('not_a_spreadsheet');
  return value as Value;
}

/** 0 for A1, and 26 for AA1. */
function columnOf(address: string) {
  sound(address, ADDRESS.test(address));
  let column = 0;
  for (let at = 0; address.charCodeAt(at) > 64; at++)
    column = column * 26 + address.charCodeAt(at) - 64;
  return column - 1;
}

function valueOf(
  {t: type = 'n', s: style = '0'}: Record<string, string>,
  written: string,
  hasFormula: boolean,
  {texts, formats}: Shared,
): Cell {
  // A formula that was never worked out must not pass for an empty cell.
  if (!written) return hasFormula && type === 'n' ? '#N/A' : '';
  if (type === 's') return sound(texts[Number(written)]);
  if (type === 'b') return written === '1' || written === 'true';
  // Its time of day is left out, since it would be read in the server's zone.
  if (type === 'd') return new Date(written.slice(0, 10));
  const number = type === 'n' ? Number(written) : NaN;
  if (!Number.isFinite(number)) return cellText(written);
  return formats[Number(style)]?.(number) ?? number;
}

/**
 * Hands on each row of a sheet that holds anything. Only cells with values are
 * looked at, so the sheet's stated size, merges and validations cost nothing.
 */
export function rowsTo(
  onRow: (row: number, cells: Cell[]) => void,
  shared: Shared,
  farCells: 'refuse' | 'skip',
): XmlReader {
  const content = gatherText();
  let row = 0;
  let column = -1;
  let cells: Cell[] = [];
  let cell: Record<string, string> = {};
  let hasFormula = false;

  function endCell() {
    const value = valueOf(cell, content.take(), hasFormula, shared);
    if (value === '') return;
    if (column < LIMITS.columns) {
      while (cells.length < column) cells.push(null);
      cells[column] = value;
    } else if (farCells === 'refuse') throw tooFarRight(column, row);
  }

  return {
    text: content.text,
    open(tag, attributes) {
      if (tag === 'c') {
        cell = attributes();
        column = cell.r ? columnOf(cell.r) : column + 1;
        hasFormula = false;
      } else if (tag === 'row') {
        const next = Number(attributes().r ?? row + 1);
        row = sound(next, Number.isSafeInteger(next) && next > row);
        column = -1;
      } else if (tag === 'f') hasFormula = true;
      else content.open(tag);
    },
    close(tag) {
      if (tag === 'c') endCell();
      else if (tag !== 'row') content.close(tag);
      else if (cells.length > 0) {
        onRow(row, cells);
        cells = [];
      }
    },
  };
}
