import type {Screens} from '../../navigation/types';

export type DocumentsParams = {
  Documents: undefined;
  DocumentDetail: {id: string};
};

export const documentsScreens: Partial<Screens<DocumentsParams>> = {};
