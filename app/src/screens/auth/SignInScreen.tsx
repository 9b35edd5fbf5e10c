import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {Notice} from '../../components/feedback/Notice';
import {FormTextField} from '../../components/form/fields';
import {useDevices} from '../../devices/useDevices';
import {readInviteLink} from '../../features/session/inviteLink';
import {signIn} from '../../features/session/sessionActions';
import {ScanSheet} from '../../parts/scanning/ScanSheet';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {AddressField} from './AddressField';
import {AuthFrame} from './AuthFrame';
import {CodeScreen} from './CodeScreen';
import {useSignInForm, type AwaitedCode} from './useSignInForm';

interface Props {
  /** Given when someone who is signed in comes to join another company. */
  onBack?: () => void;
}

export function SignInScreen({onBack}: Props) {
  const joining = onBack !== undefined;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {browser} = useDevices();
  const ended = useAppSelector(state => state.session.status === 'ended');
  const [awaited, setAwaited] = useState<AwaitedCode>();
  const [scanning, setScanning] = useState(false);
  const {control, submit, busy, setValue, clearErrors} = useSignInForm(
    setAwaited,
    joining,
  );
  const way = useWatch({control, name: 'way'});

  if (awaited) {
    const {server, address, inviteCode} = awaited;
    return (
      <CodeScreen
        server={server}
        address={address}
        action={t('auth.signIn')}
        wrongCode={inviteCode && t('auth.code.eitherWrong')}
        onCode={code => dispatch(signIn(server, {address, code, inviteCode}))}
        onBack={() => setAwaited(undefined)}
      />
    );
  }

  const takeInvite = (scanned: string) => {
    const invite = readInviteLink(scanned);
    if (!invite)
      return {
        outcome: 'refused',
        message: t('auth.invite.notAnInvite'),
      } as const;
    if (!browser) setValue('server', invite.server);
    setValue('inviteCode', invite.inviteCode);
    clearErrors();
  };

  const invited = way === 'invite';
  const input = {
    control,
    autoCapitalize: 'none',
    autoCorrect: false,
    enterKeyHint: 'go',
    onSubmitEditing: submit,
  } as const;

  return (
    <AuthFrame
      title={t(joining ? 'auth.join.title' : 'auth.signIn')}
      onBack={onBack}
      footer={
        <ButtonRow>
          {invited && (
            <Button
              label={t('common.scan')}
              icon="qr-code-outline"
              variant="secondary"
              onPress={() => setScanning(true)}
            />
          )}
          <Button
            label={t(invited ? 'auth.invite.join' : 'auth.code.send')}
            busy={busy}
            onPress={submit}
          />
        </ButtonRow>
      }
    >
      {ended && <Notice tone="caution" message={t('auth.ended')} />}
      {!joining && (
        <ChipChoice
          label={t('auth.signIn')}
          value={way}
          options={
            [
              {
                value: 'address',
                label: t('auth.address.way'),
                icon: 'mail-outline',
              },
              {
                value: 'invite',
                label: t('auth.invite.way'),
                icon: 'ticket-outline',
              },
            ] as const
          }
          onChange={chosen => {
            setValue('way', chosen);
            clearErrors();
          }}
        />
      )}
      {!browser && (
        <FormTextField
          {...input}
          name="server"
          label={t('auth.server.label')}
          hint={t('auth.server.hint')}
          placeholder="stock.example.com"
          inputMode="url"
        />
      )}
      {invited && (
        <FormTextField
          {...input}
          name="inviteCode"
          label={t('auth.invite.label')}
          autoCapitalize="characters"
        />
      )}
      <AddressField
        control={control}
        name="address"
        hint={t(
          joining
            ? 'auth.join.addressHint'
            : `auth.address.${invited ? 'optionalHint' : 'hint'}`,
        )}
        onSubmitEditing={submit}
      />
      <ScanSheet
        visible={scanning}
        title={t('auth.invite.scan')}
        shape="qr"
        onScan={takeInvite}
        onClose={() => setScanning(false)}
      />
    </AuthFrame>
  );
}
