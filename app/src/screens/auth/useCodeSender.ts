import {useTranslation} from 'react-i18next';
import {sendCode} from '../../features/session/sessionActions';
import {useLanguage} from '../../hooks/useLanguage';
import type {Failure} from '../../services/failure';
import {useAppDispatch} from '../../store/hooks';

export function useCodeSender() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();

  return {
    send: (server: string, address: string) =>
      dispatch(sendCode(server, {address, language})),

    /** Why no code was sent, for beside the address. */
    explain: ({code, fields}: Failure) => {
      if (code === 'code_not_sent' || code === 'sms_used_up')
        return {address: t(`errors.codes.${code}`)};
      if (fields?.address === 'not_allowed')
        return {address: t('auth.address.noSender')};
    },
  };
}
