import type {Screens} from '../../navigation/types';
import {ProductDetailScreen} from './ProductDetailScreen';
import {ProductFormScreen} from './ProductFormScreen';
import {ProductsScreen} from './ProductsScreen';

export type ProductsParams = {
  Products: undefined;
  ProductDetail: {id: string};
  ProductForm: {id?: string; barcode?: string} | undefined;
};

export const productsScreens: Screens<ProductsParams> = {
  Products: ProductsScreen,
  ProductDetail: ProductDetailScreen,
  ProductForm: ProductFormScreen,
};
