import type {Screens} from '../../navigation/types';

export type ProductsParams = {
  Products: undefined;
  ProductDetail: {id: string};
  ProductForm: {id?: string; barcode?: string} | undefined;
};

export const productsScreens: Partial<Screens<ProductsParams>> = {};
