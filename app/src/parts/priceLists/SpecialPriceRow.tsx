import {ListRow} from '../../components/lists/ListRow';
import {joinNotes} from '../records/joinNotes';
import type {PriceText} from './usePriceText';

interface Props {
  text: PriceText;
  bare?: boolean;
  onPress?: () => void;
}

export const SpecialPriceRow = ({text, ...row}: Props) => (
  <ListRow
    {...row}
    title={text.name}
    subtitle={joinNotes(text.note, text.fromNote)}
    value={text.price}
    valueNote={joinNotes(text.perUnit, text.tax)}
  />
);
