import type {Screens} from '../../navigation/types';
import {InspectionScreen} from './InspectionScreen';

export type InspectionParams = {Inspection: {draftId: string}};

export const inspectionScreens: Screens<InspectionParams> = {
  Inspection: InspectionScreen,
};
