import type {Catalogue} from './catalogue';
import {useLiveRead} from './useLiveRead';

const PRODUCTS = ['products'] as const;
const hasDated = (catalogue: Catalogue) => catalogue.hasDated();

/** Whether any product is dated. Until one is, only Settings speaks of batches. */
export const useHasDated = () => useLiveRead(PRODUCTS, hasDated).data ?? false;
