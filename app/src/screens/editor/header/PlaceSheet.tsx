import {setBookQuantities} from '@stockslip/core/drafts/count';
import {namedOf, type Named} from '@stockslip/core/drafts/draft';
import {isCount} from '@stockslip/core/drafts/lines';
import {useTranslation} from 'react-i18next';
import {ChoiceSheet} from '../../../components/ChoiceSheet';
import {useFormat} from '../../../hooks/useFormat';
import {useCatalogue} from '../../../sync/useCatalogue';
import {joinNotes} from '../../records/joinNotes';
import {useEditor} from '../editorContext';
import {usePlaces, type Place} from './usePlaces';

interface Props {
  place: Place;
  title: string;
  onClose: () => void;
}

export function PlaceSheet({place, title, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const catalogue = useCatalogue();
  const {draft, edit} = useEditor();
  const records = usePlaces(place);

  async function moveCount(warehouse: Named) {
    const books = await catalogue.bookQuantities(
      draft.lines.map(line => line.productId),
      warehouse.id,
    );
    edit(current => setBookQuantities({...current, warehouse}, books));
  }

  function choose(id: string) {
    const record = records.find(each => each.id === id);
    if (!record || id === draft[place]?.id) return;
    if (isCount(draft.type)) void moveCount(namedOf(record));
    else edit(current => ({...current, [place]: namedOf(record)}));
  }

  return (
    <ChoiceSheet
      visible
      title={title}
      options={records.map(({id, name, active, balance}) => ({
        value: id,
        label: name,
        note: joinNotes(
          !active && t('common.inactive'),
          balance && format.money(balance),
        ),
      }))}
      value={draft[place]?.id}
      onChange={choose}
      onClose={onClose}
    />
  );
}
