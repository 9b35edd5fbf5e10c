import type {Screens} from '../../navigation/types';

export type PartnersParams = {
  Partners: undefined;
  PartnerDetail: {id: string};
  PartnerForm:
    {id?: string; kind?: 'customer' | 'supplier' | 'both'} | undefined;
};

export const partnersScreens: Partial<Screens<PartnersParams>> = {};
