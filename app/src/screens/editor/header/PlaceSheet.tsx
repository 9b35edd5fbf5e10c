import {setBookQuantities} from '@stockslip/core/drafts/count';
import {namedOf, type Named} from '@stockslip/core/drafts/draft';
import {isCount} from '@stockslip/core/drafts/lines';
import {ChoiceSheet} from '../../../components/ChoiceSheet';
import {useFormat} from '../../../hooks/useFormat';
import {useCatalogue} from '../../../sync/useCatalogue';
import {useLists} from '../../../sync/useLists';
import {useEditor} from '../editorContext';

/** Where goods or money come from or go to. */
export type Place = 'warehouse' | 'toWarehouse' | 'account' | 'toAccount';

export const holdsGoods = (place: Place) =>
  place === 'warehouse' || place === 'toWarehouse';

interface Props {
  place: Place;
  title: string;
  onClose: () => void;
}

export function PlaceSheet({place, title, onClose}: Props) {
  const format = useFormat();
  const catalogue = useCatalogue();
  const {warehouses, accounts} = useLists();
  const {draft, edit} = useEditor();
  const records: readonly (Named & {active: boolean; balance?: string})[] =
    holdsGoods(place) ? warehouses : accounts;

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
      options={records
        .filter(record => record.active)
        .map(({id, name, balance}) => ({
          value: id,
          label: name,
          note: balance && format.money(balance),
        }))}
      value={draft[place]?.id}
      onChange={choose}
      onClose={onClose}
    />
  );
}
