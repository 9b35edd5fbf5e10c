import type {Views} from '../../navigation/views';

export type DocumentFilters = Pick<
  Views['Documents'],
  'q' | 'type' | 'from' | 'to' | 'partnerId' | 'status' | 'standing'
>;

/** The filters as the server takes them. */
export const searchOf = ({standing, ...filters}: DocumentFilters) =>
  standing === 'unpaid' ? {...filters, open: 'true'} : {...filters, standing};
