import type {Catalogue} from './catalogue';
import {useLiveRead} from './useLiveRead';

const TABLES = ['specialPrices'] as const;
const read = (catalogue: Catalogue) => catalogue.specialKinds();

/** Whether the company has lists with prices of their own, and agreed prices. */
export const useSpecialKinds = () => useLiveRead(TABLES, read, true).data;
