import type {StoredRecord} from '@stockslip/core/records/rules';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/action';
import {useToast} from '../../components/useToast';
import {useAttempt} from '../../hooks/useAttempt';

type Update = (id: string, changes: {active: boolean}) => Promise<unknown>;

/** Gives the action that deactivates a record, with Undo, or brings it back. */
export function useActivation(update: Update) {
  const {t} = useTranslation();
  const toast = useToast();
  const attempt = useAttempt();

  return ({id, active}: StoredRecord, name: string): Action => {
    const reactivate = () =>
      attempt(async () => {
        await update(id, {active: true});
        toast({message: t('lists.reactivated', {name}), tone: 'good'});
      });
    const deactivate = () =>
      attempt(async () => {
        await update(id, {active: false});
        toast({
          message: t('lists.deactivated', {name}),
          action: {label: t('common.undo'), onPress: reactivate},
        });
      });

    return active
      ? {
          label: t('lists.deactivate'),
          icon: 'archive-outline',
          destructive: true,
          onPress: deactivate,
        }
      : {label: t('lists.reactivate'), icon: 'refresh', onPress: reactivate};
  };
}
