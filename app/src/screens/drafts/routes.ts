import type {Screens} from '../../navigation/types';
import {DraftsScreen} from './DraftsScreen';

export type DraftsParams = {Drafts: undefined};

export const draftsScreens: Screens<DraftsParams> = {Drafts: DraftsScreen};
