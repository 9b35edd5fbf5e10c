import type {Screens} from '../../navigation/types';

export type InspectionParams = {Inspection: {draftId: string}};

export const inspectionScreens: Partial<Screens<InspectionParams>> = {};
