import type {MemberCard} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {ActionButton} from '../../components/buttons/ActionButton';
import {PagedList} from '../../components/lists/PagedList';
import {SwipeRow} from '../../components/lists/SwipeRow';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {usePermissions} from '../../hooks/usePermissions';
import type {ScreenProps} from '../../navigation/types';
import {MemberRow} from '../../parts/members/MemberRow';
import {useCardSearch} from '../../parts/members/useCardSearch';
import {NoMatches} from '../../parts/records/NoMatches';
import {ScanSearchField} from '../../parts/scanning/ScanSearchField';
import {useMemberActions} from './useMemberActions';

export function MembersScreen({navigation}: ScreenProps<'Members'>) {
  const {t} = useTranslation();
  const {onlyReads} = usePermissions();
  const actionsFor = useMemberActions();
  const open = ({id}: MemberCard) => navigation.navigate('MemberDetail', {id});
  const {q, list, field} = useCardSearch(open);
  const noMembers = !q && !list.items?.length;

  const create: Action = {
    label: t('members.create'),
    icon: 'add',
    onPress: () => navigation.navigate('MemberForm'),
  };

  const importFile: Action = {
    label: t('lists.import'),
    icon: 'cloud-upload-outline',
    onPress: () => navigation.navigate('Import', {kind: 'cards'}),
  };

  return (
    <Screen
      title={t('common.places.Members')}
      scroll={false}
      menu={onlyReads || noMembers ? undefined : [importFile]}
      floating={!onlyReads && !noMembers && <ActionButton {...create} />}
    >
      <PagedList
        {...list}
        toolbar={<ScanSearchField {...field} />}
        keyOf={card => card.id}
        renderItem={card => (
          <SwipeRow label={card.holder} actions={actionsFor(card)}>
            <MemberRow bare card={card} onPress={() => open(card)} />
          </SwipeRow>
        )}
        empty={
          noMembers ? (
            <EmptyState
              icon="card-outline"
              title={t('members.none')}
              message={t('members.noneHint')}
              actions={onlyReads ? [] : [create, importFile]}
            />
          ) : (
            <NoMatches q={q} />
          )
        }
      />
    </Screen>
  );
}
