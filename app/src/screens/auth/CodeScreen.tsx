import {useEffect, useEffectEvent} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../components/buttons/Button';
import {useToast} from '../../components/feedback/useToast';
import {FormTextField} from '../../components/form/fields';
import {useAppForm} from '../../components/form/useAppForm';
import {useAttempt} from '../../hooks/useAttempt';
import {AuthFrame} from './AuthFrame';
import {useCodeSender} from './useCodeSender';

const CODE = /^\d{6}$/;

const digitsOf = (typed: string) => typed.normalize('NFKC').replace(/\s/g, '');

interface Props {
  server: string;
  /** Where the code was sent. */
  address: string;
  /** What the button says. */
  action: string;
  /** What to say if the server does not take the code. */
  wrongCode?: string;
  onCode: (code: string) => Promise<void>;
  onBack: () => void;
}

export function CodeScreen({
  server,
  address,
  action,
  wrongCode,
  onCode,
  onBack,
}: Props) {
  const {t} = useTranslation();
  const sender = useCodeSender();
  const attempt = useAttempt();
  const toast = useToast();

  const {control, submit, busy, reset} = useAppForm({
    schema: z.object({
      code: z
        .string()
        .overwrite(digitsOf)
        .regex(CODE, t('auth.code.sixDigits')),
    }),
    defaultValues: {code: ''},
    onSubmit: ({code}) => onCode(code),
    explain({code, fields}) {
      if (code === 'wrong_code' || fields?.code)
        return {code: wrongCode ?? t('errors.codes.wrong_code')};
    },
  });

  const typed = useWatch({control, name: 'code'});
  const onSixDigits = useEffectEvent(submit);
  useEffect(() => {
    if (CODE.test(digitsOf(typed))) void onSixDigits();
  }, [typed]);

  const sendAgain = () =>
    attempt(async () => {
      await sender.send(server, address);
      reset();
      toast({message: t('auth.code.sentAgain')});
    });

  return (
    <AuthFrame
      title={t('auth.code.title')}
      message={t('auth.code.sentTo', {address})}
      onBack={onBack}
      footer={<Button label={action} busy={busy} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="code"
        label={t('auth.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      <Button
        label={t('auth.code.sendAgain')}
        variant="ghost"
        onPress={sendAgain}
      />
    </AuthFrame>
  );
}
