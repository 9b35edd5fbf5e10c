import {useEffect, useEffectEvent} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {BackHandler, Platform, View} from 'react-native';
import {z} from 'zod';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/form/fields';
import {useAppForm} from '../../components/form/useAppForm';
import {useToast} from '../../components/useToast';
import {sendCode, signIn} from '../../features/session/sessionActions';
import {useAttempt} from '../../hooks/useAttempt';
import {useLanguage} from '../../hooks/useLanguage';
import {useAppDispatch} from '../../store/hooks';
import {AuthFrame} from './AuthFrame';
import type {AwaitedCode} from './useSignInForm';

const CODE = /^\d{6}$/;

const digitsOf = (typed: string) => typed.normalize('NFKC').replace(/\s/g, '');

export function CodeScreen({
  server,
  address,
  inviteCode,
  onBack,
}: AwaitedCode & {onBack: () => void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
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
    onSubmit: ({code}) => dispatch(signIn(server, {address, code, inviteCode})),
    explain({code}) {
      if (code === 'wrong_code')
        return {
          code: t(
            inviteCode ? 'auth.code.eitherWrong' : 'errors.codes.wrong_code',
          ),
        };
    },
  });

  const typed = useWatch({control, name: 'code'});
  const onSixDigits = useEffectEvent(submit);
  useEffect(() => {
    if (CODE.test(digitsOf(typed))) void onSixDigits();
  }, [typed]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, [onBack]);

  const sendAgain = () =>
    attempt(async () => {
      await dispatch(sendCode(server, {address, language}));
      reset();
      toast({message: t('auth.code.sentAgain')});
    });

  return (
    <AuthFrame
      title={t('auth.code.title')}
      message={t('auth.code.sentTo', {address})}
      footer={
        <View className="flex-row gap-2.5">
          <Button
            label={t('common.back')}
            variant="secondary"
            onPress={onBack}
            className="min-w-24"
          />
          <Button
            label={t('auth.signIn')}
            busy={busy}
            onPress={submit}
            className="flex-1"
          />
        </View>
      }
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
