import type {Screens} from '../../navigation/types';

export type StockParams = {Stock: undefined};

export const stockScreens: Partial<Screens<StockParams>> = {};
