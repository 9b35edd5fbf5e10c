import type {ListedStaff} from '@stockslip/core/api/staff';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/basics/Avatar';
import {Badge} from '../../components/basics/Badge';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {ListRow} from '../../components/lists/ListRow';
import {PagedList} from '../../components/lists/PagedList';
import {SwipeRow} from '../../components/lists/SwipeRow';
import {Screen} from '../../components/screen/Screen';
import {usePages} from '../../hooks/usePages';
import {usePermissions} from '../../hooks/usePermissions';
import {useRolesText} from '../../hooks/useRolesText';
import {useSession} from '../../hooks/useSession';
import {useHistoryAction} from '../../parts/records/useHistoryAction';
import {useListStaffInfiniteQuery} from '../../services/staffApi';
import {InviteSheet, type Invited} from './InviteSheet';
import {StaffSheet} from './StaffSheet';
import {useStaffActions} from './useStaffActions';

export function StaffScreen() {
  const {t} = useTranslation();
  const manages = usePermissions().can('manageCompany');
  const rolesText = useRolesText();
  const list = usePages(
    useListStaffInfiniteQuery({query: {}}, {refetchOnMountOrArgChange: true}),
  );
  const [editing, setEditing] = useState<{member?: ListedStaff}>();
  const [invited, setInvited] = useState<Invited>();
  const actionsFor = useStaffActions(setInvited);
  const historyOf = useHistoryAction();

  return (
    <Screen
      title={t('staff.title')}
      scroll={false}
      footer={
        manages && (
          <Button
            label={t('staff.add')}
            icon="person-add-outline"
            onPress={() => setEditing({})}
          />
        )
      }
    >
      <PagedList
        {...list}
        keyOf={member => member.id}
        renderItem={member => (
          <SwipeRow
            label={member.name}
            actions={[
              ...historyOf(member.id, member.name),
              ...(manages ? actionsFor(member) : []),
            ]}
          >
            <ListRow
              bare
              leading={<Avatar name={member.name} />}
              title={member.name}
              subtitle={rolesText(member.roles)}
              badge={<StatusBadge member={member} />}
              onPress={manages ? () => setEditing({member}) : undefined}
            />
          </SwipeRow>
        )}
        empty={null}
        footer={
          list.items?.length === 1 && (
            <Text tone="muted" className="p-4 text-center">
              {t('staff.alone')}
            </Text>
          )
        }
      />
      {editing && (
        <StaffSheet
          member={editing.member}
          onInvited={setInvited}
          onClose={() => setEditing(undefined)}
        />
      )}
      {invited && (
        <InviteSheet invited={invited} onClose={() => setInvited(undefined)} />
      )}
    </Screen>
  );
}

function StatusBadge({member}: {member: ListedStaff}) {
  const {t} = useTranslation();
  if (member.id === useSession().staff.id)
    return <Badge label={t('staff.you')} />;
  if (!member.active) return <Badge label={t('common.inactive')} tone="bad" />;
  if (member.inviteEnded)
    return <Badge label={t('staff.inviteEnded')} tone="bad" />;
  return member.joined ? null : (
    <Badge label={t('staff.invited')} tone="caution" />
  );
}
