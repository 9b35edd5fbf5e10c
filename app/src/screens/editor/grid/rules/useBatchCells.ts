import {optionalText, TEXT_LIMITS} from '@stockslip/core/checks/fields';
import {
  lacksDate,
  receives,
  withBatch,
} from '@stockslip/core/drafts/lineBatches';
import {changeLine} from '@stockslip/core/drafts/lines';
import {useTranslation} from 'react-i18next';
import type {DraftEdit} from '../../../../features/drafts/draftActions';
import {useDraftReader} from '../../../../features/drafts/useDraft';
import {useExpiryEntry} from '../../../../parts/batches/useExpiryEntry';
import {useEditor} from '../../editorContext';
import type {Cell, Column, Cursor} from '../typing/state';

const COLUMNS: Column[] = ['expiresOn', 'lot'];

/** An empty cell changes nothing, so this is typed to take a lot away. */
const NO_LOT = /^[-–]$/;

export const isBatchCell = ({column}: Cell) => COLUMNS.includes(column);

/** The date and lot, which only a purchase's dated lines have. */
export function useBatchCells() {
  const {t} = useTranslation();
  const entry = useExpiryEntry();
  const {draft} = useEditor();
  const readDraft = useDraftReader(draft.id);
  const lineAt = (row: string) => readDraft()?.lines.find(({id}) => id === row);

  return {
    columns: receives(draft) ? COLUMNS : [],

    has: (cell: Cell) => !isBatchCell(cell) || Boolean(lineAt(cell.row)?.dated),

    needed(from: Cursor): Cursor | null {
      const line = lineAt(from.row);
      return line && lacksDate(draft, line) && from.column !== 'expiresOn'
        ? {row: from.row, column: 'expiresOn'}
        : null;
    },

    read({row, column}: Cell, text: string): DraftEdit | string {
      const change =
        (part: {expiresOn?: string; lot?: string}): DraftEdit =>
        current =>
          changeLine(current, row, line =>
            line.dated ? withBatch(line, {...line, ...part}) : line,
          );
      if (column === 'lot')
        return optionalText(TEXT_LIMITS.code).safeParse(text).success
          ? change({lot: NO_LOT.test(text) ? undefined : text})
          : t('errors.fields.too_long');
      const expiresOn = entry.read(text);
      return expiresOn ? change({expiresOn}) : entry.help;
    },
  };
}
