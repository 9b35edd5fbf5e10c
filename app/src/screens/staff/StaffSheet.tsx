import {
  newStaff,
  type ListedStaff,
  type Staff,
} from '@stockslip/core/api/staff';
import {ROLES, type Role} from '@stockslip/core/roles/roles';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as uuid} from 'uuid';
import {Button} from '../../components/buttons/Button';
import {Section} from '../../components/cards/Section';
import {CheckRow} from '../../components/choices/CheckRow';
import {Notice} from '../../components/feedback/Notice';
import {FormSelect, FormTextField} from '../../components/form/fields';
import {useAppForm} from '../../components/form/useAppForm';
import {Sheet} from '../../components/overlays/Sheet';
import {asFailure} from '../../services/failure';
import {
  useCreateStaffMutation,
  useInviteStaffMutation,
  useUpdateStaffMutation,
} from '../../services/staffApi';
import {useLists} from '../../sync/useLists';
import type {Invited} from './InviteSheet';

const PLACES = [
  ['ownAccount', 'accounts'],
  ['ownWarehouse', 'warehouses'],
] as const;

interface Props {
  /** Left out to invite someone new. */
  member?: ListedStaff;
  onInvited: (invited: Invited) => void;
  onClose: () => void;
}

export function StaffSheet({member, onInvited, onClose}: Props) {
  const {t} = useTranslation();
  const [create] = useCreateStaffMutation();
  const [update] = useUpdateStaffMutation();
  const [invite] = useInviteStaffMutation();
  const [id] = useState(() => uuid());
  const lists = useLists();

  /** An earlier try whose reply was lost may already have added this person, with the name and roles typed then. */
  async function add(body: Omit<Staff, 'id' | 'active' | 'joined'>) {
    try {
      return await create({body: {...body, id}}).unwrap();
    } catch (error) {
      if (asFailure(error).code !== 'id_reused') throw error;
      await update({params: {id}, body}).unwrap();
      return invite({params: {id}}).unwrap();
    }
  }

  const {control, submit, busy, unsaved} = useAppForm({
    schema: newStaff,
    defaultValues: {
      name: member?.name ?? '',
      roles: member?.roles ?? [],
      ownAccountId: member?.ownAccountId ?? null,
      ownWarehouseId: member?.ownWarehouseId ?? null,
    },
    async onSubmit(body, changes) {
      if (member)
        await update({params: {id: member.id}, body: changes}).unwrap();
      else onInvited(await add(body));
      onClose();
    },
    explain({code}) {
      if (code === 'last_owner') return {roles: t('errors.codes.last_owner')};
    },
  });

  const {field: roles, fieldState} = useController({control, name: 'roles'});
  const problem = fieldState.error?.message;
  const toggle = (role: Role) =>
    roles.onChange(
      ROLES.filter(each => roles.value.includes(each) !== (each === role)),
    );

  return (
    <Sheet
      visible
      title={member?.name ?? t('staff.add')}
      unsaved={unsaved}
      onClose={onClose}
      footer={
        <Button
          label={t(member ? 'common.save' : 'staff.createInvite')}
          busy={busy}
          submits
          onPress={submit}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('staff.name')}
        hint={
          member &&
          (member.address
            ? t('staff.signsInAs', {address: member.address})
            : t('staff.noAddress'))
        }
        autoCapitalize="words"
      />
      <Section title={t('staff.roles')}>
        {problem !== undefined && (
          <Notice
            tone="bad"
            message={problem === 'required' ? t('staff.needsRole') : problem}
          />
        )}
        <View>
          {ROLES.map(role => (
            <CheckRow
              key={role}
              role="checkbox"
              label={t(`common.roles.${role}`)}
              note={t(`staff.duties.${role}`)}
              checked={roles.value.includes(role)}
              onPress={() => toggle(role)}
            />
          ))}
        </View>
      </Section>
      {PLACES.map(([place, list]) => {
        const own = member?.[`${place}Id`];
        const offered = lists[list].filter(
          ({id, active}) => active || id === own,
        );
        // A shop with one account may still let its clerk count it. One warehouse is the keeper's.
        if (place === 'ownWarehouse' && offered.length < 2 && !own) return null;
        return (
          <FormSelect
            key={place}
            control={control}
            name={`${place}Id`}
            label={t(`staff.${place}`)}
            hint={t(`staff.${place}Hint`)}
            options={[
              {value: null, label: t('staff.noPlace')},
              ...offered.map(({id, name}) => ({value: id, label: name})),
            ]}
          />
        );
      })}
    </Sheet>
  );
}
