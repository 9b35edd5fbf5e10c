import type {ListedStaff} from '@stockslip/core/api/staff';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {useConfirm} from '../../components/feedback/useConfirm';
import {useToast} from '../../components/feedback/useToast';
import {useAttempt} from '../../hooks/useAttempt';
import {useSession} from '../../hooks/useSession';
import {
  useInviteStaffMutation,
  useSignOutStaffMutation,
  useUpdateStaffMutation,
} from '../../services/staffApi';
import type {Invited} from './InviteSheet';

/** What an owner can do to someone else's record, beyond editing it. */
export function useStaffActions(onInvited: (invited: Invited) => void) {
  const {t} = useTranslation();
  const {staff: me} = useSession();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const toast = useToast();
  const [invite] = useInviteStaffMutation();
  const [signOut] = useSignOutStaffMutation();
  const [update] = useUpdateStaffMutation();

  return ({id, name, active, joined, address}: ListedStaff): Action[] => {
    if (id === me.id) return [];
    const params = {id};
    const wayBack = address
      ? t('staff.wayBack.address', {address})
      : t('staff.wayBack.invite');

    const afterAsking = (
      deed: 'signOut' | 'deactivate' | 'reactivate',
      perform: () => {unwrap(): Promise<unknown>},
    ) => ({
      label: t(`staff.${deed}.action`),
      onPress: () =>
        attempt(async () => {
          const agreed = await confirm({
            title: t(`staff.${deed}.question`, {name}),
            message: t(`staff.${deed}.effect`, {wayBack}),
            confirmLabel: t(`staff.${deed}.action`),
            destructive: active,
          });
          if (!agreed) return;
          await perform().unwrap();
          toast({message: t(`staff.${deed}.done`, {name})});
        }),
    });

    if (!active)
      return [
        {
          icon: 'person-add-outline',
          ...afterAsking('reactivate', () =>
            update({params, body: {active: true}}),
          ),
        },
      ];

    const newInvite: Action = {
      icon: 'qr-code-outline',
      label: t('staff.newInvite'),
      onPress: () => attempt(() => invite({params}).unwrap().then(onInvited)),
    };
    const signOutPhones: Action = {
      icon: 'phone-portrait-outline',
      ...afterAsking('signOut', () => signOut({params})),
    };
    const deactivate: Action = {
      icon: 'person-remove-outline',
      destructive: true,
      ...afterAsking('deactivate', () =>
        update({params, body: {active: false}}),
      ),
    };
    return joined
      ? [newInvite, signOutPhones, deactivate]
      : [newInvite, deactivate];
  };
}
