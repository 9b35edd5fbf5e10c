import type {Screens} from '../../navigation/types';
import {PartnerDetailScreen} from './PartnerDetailScreen';
import {PartnerFormScreen} from './PartnerFormScreen';
import {PartnersScreen} from './PartnersScreen';

export type PartnersParams = {
  Partners: undefined;
  PartnerDetail: {id: string};
  PartnerForm:
    {id?: string; kind?: 'customer' | 'supplier' | 'both'} | undefined;
};

export const partnersScreens: Screens<PartnersParams> = {
  Partners: PartnersScreen,
  PartnerDetail: PartnerDetailScreen,
  PartnerForm: PartnerFormScreen,
};
