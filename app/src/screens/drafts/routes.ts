import type {Screens} from '../../navigation/types';

export type DraftsParams = {Drafts: undefined};

export const draftsScreens: Partial<Screens<DraftsParams>> = {};
