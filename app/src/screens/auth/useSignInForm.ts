import {problem} from '@stockslip/core/checks/fields';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useAppForm} from '../../components/form/useAppForm';
import {useDevices} from '../../devices/useDevices';
import {signIn} from '../../features/session/sessionActions';
import {useBrowserStatus} from '../../parts/browser/useBrowserStatus';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {readServerAddress} from './serverAddress';
import {useCodeSender} from './useCodeSender';

export interface AwaitedCode {
  server: string;
  address: string;
  inviteCode?: string;
}

/** An invite alone signs in at once. An address, with an invite or without, is first sent a code. */
export function useSignInForm(
  onCodeSent: (awaited: AwaitedCode) => void,
  joining: boolean,
) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const sender = useCodeSender();
  const {defaultServerAddress, allowsPlainHttp, browser} = useDevices();
  const linkedInvite = useBrowserStatus()?.inviteCode;
  const lastServer = useAppSelector(state => state.preferences.serverAddress);

  const schema = z
    .object({
      way: z.enum(['address', 'invite']),
      server: z
        .string()
        .overwrite(typed => readServerAddress(typed) ?? '')
        .min(1, t('auth.server.invalid'))
        .refine(
          server => allowsPlainHttp || !server.startsWith('http:'),
          t('auth.server.needsHttps'),
        ),
      address: z.string().trim(),
      inviteCode: z.string().trim(),
    })
    .superRefine((values, context) => {
      const missing = (field: string) =>
        context.addIssue({
          code: 'custom',
          path: [field],
          message: problem('required'),
        });
      const invited = values.way === 'invite';
      if (invited && !values.inviteCode) missing('inviteCode');
      // Only an address ties the new company to those that the user already has.
      if ((joining || !invited) && !values.address) missing('address');
    });

  return useAppForm({
    schema,
    defaultValues: {
      way: joining || linkedInvite ? 'invite' : 'address',
      server: lastServer ?? defaultServerAddress,
      address: '',
      inviteCode: linkedInvite ?? '',
    },

    async onSubmit({way, server, address, inviteCode}) {
      if (!address) return dispatch(signIn(server, {inviteCode}));
      await sender.send(server, address);
      onCodeSent({
        server,
        address,
        inviteCode: way === 'invite' ? inviteCode : undefined,
      });
    },

    explain(failure) {
      const {code, tooOld} = failure;
      if (!browser && !tooOld && (code === 'offline' || code === 'not_found'))
        return {server: t('auth.server.unreachable')};
      if (code === 'wrong_code') return {inviteCode: t('auth.invite.wrong')};
      return sender.explain(failure);
    },
  });
}
