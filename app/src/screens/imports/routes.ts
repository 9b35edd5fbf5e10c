import type {ImportKind} from '@stockslip/core/imports/fields';
import type {Screens} from '../../navigation/types';
import {ExportScreen} from './ExportScreen';
import {ImportScreen} from './ImportScreen';

export type ImportsParams = {
  Import: {kind: ImportKind};
  Export: undefined;
};

export const importsScreens: Screens<ImportsParams> = {
  Import: ImportScreen,
  Export: ExportScreen,
};
