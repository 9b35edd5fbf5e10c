import type {Screens} from '../../navigation/types';
import {HandOverScreen} from './HandOverScreen';
import {ReceiveDraftScreen} from './ReceiveDraftScreen';

export type HandoverParams = {
  HandOver: {draftId: string};
  ReceiveDraft: undefined;
};

export const handoverScreens: Screens<HandoverParams> = {
  HandOver: HandOverScreen,
  ReceiveDraft: ReceiveDraftScreen,
};
