import {authRoutes} from '@stockslip/core/api/auth';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {useToast} from '../../components/feedback/useToast';
import {useAppForm} from '../../components/form/useAppForm';
import {selectServerAddress} from '../../features/session/selectors';
import {useAddAddressMutation} from '../../services/companyApi';
import {useAppSelector} from '../../store/hooks';
import {AddressField} from './AddressField';
import {AuthFrame} from './AuthFrame';
import {CodeScreen} from './CodeScreen';
import {useCodeSender} from './useCodeSender';

const schema = authRoutes.addAddress.body.pick({address: true});

/** For someone who joined by an invite alone. */
export function AddAddressScreen({onBack}: {onBack: () => void}) {
  const {t} = useTranslation();
  const toast = useToast();
  const server = useAppSelector(selectServerAddress);
  const sender = useCodeSender();
  const [addAddress] = useAddAddressMutation();
  const [sentTo, setSentTo] = useState<string>();

  const {control, submit, busy} = useAppForm({
    schema,
    defaultValues: {address: ''},
    async onSubmit({address}) {
      await sender.send(server, address);
      setSentTo(address);
    },
    explain: sender.explain,
  });

  if (sentTo) {
    return (
      <CodeScreen
        server={server}
        address={sentTo}
        action={t('auth.addAddress.action')}
        onCode={async code => {
          await addAddress({body: {address: sentTo, code}}).unwrap();
          onBack();
          toast({
            message: t('auth.addAddress.done', {address: sentTo}),
            tone: 'good',
          });
        }}
        onBack={() => setSentTo(undefined)}
      />
    );
  }

  return (
    <AuthFrame
      title={t('auth.addAddress.title')}
      message={t('auth.addAddress.message')}
      onBack={onBack}
      footer={
        <Button label={t('auth.code.send')} busy={busy} onPress={submit} />
      }
    >
      <AddressField
        control={control}
        name="address"
        hint={t('auth.address.hint')}
        onSubmitEditing={submit}
      />
    </AuthFrame>
  );
}
