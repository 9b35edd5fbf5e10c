import type {Draft} from '@stockslip/core/drafts/draft';
import {withProductNames, withRecordNames} from '@stockslip/core/drafts/names';
import {hasSlipOut} from '@stockslip/core/waiting/withdrawals';
import type {AppThunk} from '../../store/types';
import type {Catalogue} from '../../sync/catalogue';
import {oneAtATime} from '../../sync/oneAtATime';
import {LIST_TABLES, type CatalogueTable} from '../../sync/writes';
import {refreshDraft, type DraftEdit} from './draftActions';
import {selectDraft} from './selectors';

type ReadNames = (draft: Draft, catalogue: Catalogue) => Promise<DraftEdit>;

const recordNames: ReadNames = async (draft, catalogue) => {
  const partner = draft.partner && (await catalogue.partner(draft.partner.id));
  const records = {...catalogue.lists(), partners: partner ? [partner] : []};
  return current => withRecordNames(current, records);
};

const productNames: ReadNames = async ({lines}, catalogue) => {
  const products = await catalogue.products(lines.map(line => line.productId));
  return current => withProductNames(current, products);
};

/** Products are watched separately: every sale changes a partner or an account, and must not reread a draft's 5,000 products. */
const NAME_READERS: [readonly CatalogueTable[], ReadNames][] = [
  [[...LIST_TABLES, 'partners'], recordNames],
  [['products'], productNames],
];

/** For a draft made from a document, which has the names that it was posted with. */
export async function withCurrentNames(draft: Draft, catalogue: Catalogue) {
  const edits = await Promise.all(
    NAME_READERS.map(([, read]) => read(draft, catalogue)),
  );
  return edits.reduce((current, rename) => rename(current), draft);
}

/** Renames what the user's drafts name, now and whenever the catalogue changes. Returns a function that stops it. */
export const followNames =
  (catalogue: Catalogue): AppThunk<() => void> =>
  (dispatch, getState, {crashReports}) => {
    const stops = NAME_READERS.map(([tables, read]) => {
      const renameAll = oneAtATime(async () => {
        try {
          for (const entry of Object.values(getState().drafts.entries)) {
            const draft = selectDraft(getState(), entry.draft.id);
            // A draft in conflict keeps its names, since it is compared with a posted document, which has the old ones.
            // So does one whose slip is out, of which a van may have hundreds.
            if (draft && draft.sendState !== 'conflict' && !hasSlipOut(draft))
              dispatch(refreshDraft(draft.id, await read(draft, catalogue)));
          }
        } catch (error) {
          crashReports.record({kind: 'storage_failed', error});
        }
      });
      void renameAll();
      return catalogue.watch(tables, renameAll);
    });
    return () => stops.forEach(stop => stop());
  };
