import type {Screens} from '../../navigation/types';
import {DocumentDetailScreen} from './DocumentDetailScreen';
import {DocumentsScreen} from './DocumentsScreen';

export type DocumentsParams = {
  Documents: undefined;
  DocumentDetail: {id: string};
};

export const documentsScreens: Screens<DocumentsParams> = {
  Documents: DocumentsScreen,
  DocumentDetail: DocumentDetailScreen,
};
