import type {Screens} from '../../navigation/types';

export type HandoverParams = {
  HandOver: {draftId: string};
  ReceiveDraft: undefined;
};

export const handoverScreens: Partial<Screens<HandoverParams>> = {};
