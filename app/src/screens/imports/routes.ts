import type {Screens} from '../../navigation/types';

export type ImportsParams = {
  Import: {kind: 'products' | 'partners'};
  Export: undefined;
};

export const importsScreens: Partial<Screens<ImportsParams>> = {};
