import type {Screens} from '../../navigation/types';
import {StockScreen} from './StockScreen';

export type StockParams = {Stock: undefined};

export const stockScreens: Screens<StockParams> = {
  Stock: StockScreen,
};
