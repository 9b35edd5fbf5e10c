import {namedOf} from '@stockslip/core/drafts/draft';
import {useTranslation} from 'react-i18next';
import {ChoiceSheet} from '../../../components/choices/ChoiceSheet';
import {useFormat} from '../../../hooks/useFormat';
import {joinNotes} from '../../../parts/records/joinNotes';
import {useEditor} from '../editorContext';
import {useMoveDraft} from './useMoveDraft';
import {usePlaces, type Place} from './usePlaces';

interface Props {
  place: Place;
  title: string;
  onClose: () => void;
}

export function PlaceSheet({place, title, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const move = useMoveDraft();
  const {draft} = useEditor();
  const records = usePlaces(place);

  function choose(id: string) {
    const record = records.find(each => each.id === id);
    if (!record || id === draft[place]?.id) return;
    void move(current => ({...current, [place]: namedOf(record)}));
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
