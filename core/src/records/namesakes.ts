import {fold} from '../text/search';
import {samePhone} from './phones';

interface Identity {
  name: string;
  phone?: string | null;
}

/** Whether two records could be taken for each other. Only a different phone number tells two of one name apart. */
export const areNamesakes = (one: Identity, other: Identity) =>
  fold(one.name) === fold(other.name) &&
  (!one.phone || !other.phone || samePhone(one.phone, other.phone));
