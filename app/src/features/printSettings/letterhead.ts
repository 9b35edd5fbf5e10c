import type {AppThunk, RootState} from '../../store/types';
import {letterheadClaimed, type Letterhead} from './printSettingsReducer';

const BLANK: Letterhead = {header: '', footer: ''};

export const selectLetterhead = (state: RootState, companyId: string) =>
  state.printSettings.letterheads[companyId] ?? BLANK;

/**
 * Older releases stored one header and footer for the whole phone. They go to the
 * company being opened. If that one is new to the phone it cannot have written
 * them, so they go to the first company whose entry settings the phone stored.
 */
export const claimLetterhead =
  (entered: string): AppThunk =>
  (dispatch, getState) => {
    const known = Object.keys(getState().entryConfig.byCompany);
    const [first = entered] = known;
    dispatch(letterheadClaimed(known.includes(entered) ? entered : first));
  };
