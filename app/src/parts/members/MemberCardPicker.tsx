import type {MemberCard} from '@stockslip/core/records/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../components/lists/PagedList';
import {Sheet} from '../../components/overlays/Sheet';
import {EmptyState} from '../../components/states/EmptyState';
import {NoMatches} from '../records/NoMatches';
import {NoneRow} from '../records/NoneRow';
import type {PickerProps} from '../records/picker';
import {ScanSearchField} from '../scanning/ScanSearchField';
import {MemberRow} from './MemberRow';
import {useCardSearch} from './useCardSearch';

type Props = PickerProps<MemberCard>;

function OpenPicker({title, none, onPick, onClose}: Props) {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const {q, list, field} = useCardSearch({q: typed}, setTyped, pick);

  function pick(card: MemberCard) {
    onPick(card);
    onClose();
  }

  return (
    <Sheet
      visible
      title={title ?? t('members.choose')}
      scroll={false}
      onClose={onClose}
    >
      <PagedList
        {...list}
        toolbar={<ScanSearchField {...field} />}
        header={none && !q && <NoneRow none={none} onClose={onClose} />}
        keyOf={card => card.id}
        renderItem={card => (
          <MemberRow
            card={card}
            onPress={card.active ? () => pick(card) : undefined}
          />
        )}
        empty={
          q ? (
            <NoMatches q={q} />
          ) : (
            <EmptyState
              icon="card-outline"
              title={t('members.none')}
              message={t('members.addThere')}
            />
          )
        }
      />
    </Sheet>
  );
}

export const MemberCardPicker = (props: Props) =>
  props.visible && <OpenPicker {...props} />;
