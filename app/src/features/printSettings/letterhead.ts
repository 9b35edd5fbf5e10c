import type {AppThunk, RootState} from '../../store/types';
import {letterheadClaimed, type Letterhead} from './printSettingsReducer';

const BLANK: Letterhead = {header: '', footer: ''};

export const selectLetterhead = (state: RootState, companyId: string) =>
  state.printSettings.letterheads[companyId] ?? BLANK;

/**
 * Gives a header and footer that were stored with no company to the one being
 * entered. A company that is new to the phone cannot have written them, so then
 * they go to the first that it was used in, which its entry settings tell.
 */
export const claimLetterhead =
  (entered: string): AppThunk =>
  (dispatch, getState) => {
    const known = Object.keys(getState().entryConfig.byCompany);
    const [first = entered] = known;
    dispatch(letterheadClaimed(known.includes(entered) ? entered : first));
  };
