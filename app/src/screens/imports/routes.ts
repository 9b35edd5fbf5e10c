import type {ImportKind} from '@stockslip/core/imports/fields';
import type {Screens} from '../../navigation/types';
import {ExportScreen} from './ExportScreen';
import {ImportScreen} from './ImportScreen';
import {PastImportScreen} from './PastImportScreen';

export type ImportsParams = {
  Import: {kind: ImportKind};
  PastImport: {id: string};
  Export: undefined;
};

export const importsScreens: Screens<ImportsParams> = {
  Import: ImportScreen,
  PastImport: PastImportScreen,
  Export: ExportScreen,
};
