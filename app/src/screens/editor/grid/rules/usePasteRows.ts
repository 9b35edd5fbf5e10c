import {dec} from '@stockslip/core/numbers/decimal';
import {addPasted, type RowFault} from '@stockslip/core/pasting/lines';
import {readPasted, type PastedRow} from '@stockslip/core/pasting/rows';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../../../components/feedback/useToast';
import {usePaste} from '../../../../components/keys/useKeys';
import {localBookQuantities} from '../../../../features/drafts/countBooks';
import {newLineId} from '../../../../features/drafts/newLineId';
import {pricingFor} from '../../../../features/drafts/repricing';
import {useDraftReader} from '../../../../features/drafts/useDraft';
import {useFormat} from '../../../../hooks/useFormat';
import {useExpiryEntry} from '../../../../parts/batches/useExpiryEntry';
import {useAppDispatch} from '../../../../store/hooks';
import {useCatalogue} from '../../../../sync/useCatalogue';
import {useFirstPull} from '../../../../sync/useSync';
import {useEditorTools} from '../../editorContext';
import {useFullText} from '../../useFullText';
import {useGrid} from '../typing/gridContext';
import type {LeftOut} from '../typing/state';

/** Makes lines of the rows that are pasted while the grid is in front. */
export function usePasteRows() {
  const {t} = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const allHere = useFirstPull().done;
  const grid = useGrid();
  const habits = useExpiryEntry();
  const {draftId, busy, edit} = useEditorTools();
  const readDraft = useDraftReader(draftId);
  const full = useFullText();

  function causeOf(fault: RowFault, {written}: PastedRow) {
    if (fault.cause === 'full') return full;
    if (fault.cause === 'service') return t('editor.isService', fault);
    if (fault.cause === 'inactive') return t('records.isDeactivated', fault);
    if (fault.cause === 'not_a_date')
      return t('editor.labelled', {
        label: t('batches.expiresOn'),
        value: t('errors.fields.not_a_date'),
      });
    if (fault.cause !== 'figure')
      return t(`desk.grid.causes.${fault.cause}`, {
        name: '',
        unit: '',
        ...fault,
      });
    const {field, problem} = fault;
    return t('editor.labelled', {
      label: t(`editor.fields.${field}`),
      value:
        problem === 'unclear'
          ? t('desk.grid.causes.unclear', {value: written[field]})
          : t(`errors.fields.${problem}`),
    });
  }

  function asLeftOut({row, fault}: {row: PastedRow; fault: RowFault}): LeftOut {
    const cells = {...row.written};
    // What could be read is kept as it would be typed, without the spreadsheet's signs.
    for (const field of ['qty', 'price', 'discount'] as const) {
      const figure = row.figures[field];
      if (figure)
        cells[field] = dec(figure)
          .times(field === 'discount' ? '100' : '1')
          .toFixed()
          .replace('.', format.decimalSign);
    }
    if (fault.cause === 'unit') cells.unit = fault.unit;
    const [name = '', ...others] = row.names;
    return {
      id: newLineId(),
      number: row.row,
      name,
      aliases:
        cells.unit === row.nameOrUnit ? others : [...others, row.nameOrUnit],
      cells,
      message: causeOf(fault, row),
    };
  }

  async function paste(text: string) {
    const refuse = (message: string) => toast({message, tone: 'bad'});
    const draft = readDraft();
    if (!draft || busy) return refuse(t('editor.sending'));
    if (!allHere) return refuse(t('desk.grid.refusals.not_here_yet'));
    const read = readPasted(draft, text, habits);
    if (read.refusal === 'too_many') return refuse(full);
    if (read.refusal) return refuse(t(`desk.grid.refusals.${read.refusal}`));

    const products = await catalogue.productsCalled(
      read.rows.flatMap(row => row.names),
    );
    const ids = products.map(({id}) => id);
    const [pricing, onHand] = await Promise.all([
      dispatch(pricingFor(draft, ids, catalogue)),
      dispatch(localBookQuantities(draft, ids, catalogue)),
    ]);
    const records = {products, pricing, onHand, newLineId};
    const pasted = addPasted(readDraft() ?? draft, read.rows, records);
    edit(() => pasted.draft);
    const {get, set} = grid.store;
    set({
      cursor: null,
      leftOut: [...pasted.leftOut.map(asLeftOut), ...get().leftOut],
    });

    const lines = readDraft()?.lines;
    if (pasted.added > 0)
      toast({
        message: t('desk.grid.pasted', {count: pasted.added}),
        action: {label: t('common.undo'), onPress: () => grid.undo(lines)},
      });
  }

  // One cell is text for the field that has the focus.
  usePaste(
    text => /[\t\n\r]/.test(text.trim()) && grid.after(() => paste(text)),
  );
}
