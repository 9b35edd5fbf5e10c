import {listSorts} from '@stockslip/core/lists/sorting';
import type {MemberCard} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {Button} from '../../components/buttons/Button';
import {ListTools} from '../../components/lists/ListTools';
import {PagedList} from '../../components/lists/PagedList';
import {SwipeRow} from '../../components/lists/SwipeRow';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useWide} from '../../hooks/useLayout';
import {usePermissions} from '../../hooks/usePermissions';
import type {ScreenProps} from '../../navigation/types';
import {idOf, sortable} from '../../parts/lists/listTable';
import {useDetail} from '../../parts/lists/useDetail';
import {useView} from '../../parts/lists/useView';
import {MemberRow} from '../../parts/members/MemberRow';
import {useCardSearch} from '../../parts/members/useCardSearch';
import {NoMatches} from '../../parts/records/NoMatches';
import {ScanSearchField} from '../../parts/scanning/ScanSearchField';
import {MembersTable} from './MembersTable';
import {useMemberActions} from './useMemberActions';

export function MembersScreen({route, navigation}: ScreenProps<'Members'>) {
  const {t} = useTranslation();
  const {onlyReads} = usePermissions();
  const actionsFor = useMemberActions();
  const wide = useWide();
  const [view, change] = useView(route.params);
  const detail = useDetail(view, change, 'MemberDetail');
  const open = ({id}: MemberCard) => detail.open(id);
  const {
    q,
    list: cards,
    field,
  } = useCardSearch(view, typed => change({q: typed}), open);
  const noMembers = !q && !cards.items?.length;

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

  const adds = !onlyReads && !noMembers;
  const toolbar = (
    <ListTools
      search={<ScanSearchField {...field} />}
      create={adds && create}
    />
  );
  const empty = noMembers ? (
    <EmptyState
      icon="card-outline"
      title={t('members.none')}
      message={t('members.noneHint')}
      actions={onlyReads ? [] : [create, importFile]}
    />
  ) : (
    <NoMatches q={q} />
  );
  const list = {...cards, keyOf: idOf, toolbar, empty};

  return (
    <Screen
      title={t('common.places.Members')}
      scroll={false}
      span="full"
      menu={adds ? [importFile] : undefined}
      footer={adds && !wide && <Button {...create} />}
    >
      {wide ? (
        <MembersTable
          {...list}
          {...detail.opened}
          {...sortable(listSorts.cards, view, change)}
          q={q}
          onOpen={open}
        />
      ) : (
        <PagedList
          {...list}
          renderItem={card => (
            <SwipeRow label={card.holder} actions={actionsFor(card)}>
              <MemberRow bare card={card} onPress={() => open(card)} />
            </SwipeRow>
          )}
        />
      )}
    </Screen>
  );
}
