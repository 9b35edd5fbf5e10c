import type {StoredRecord} from '@stockslip/core/records/rules';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {useConfirm} from '../../components/feedback/useConfirm';
import {useToast} from '../../components/feedback/useToast';
import {useAttempt} from '../../hooks/useAttempt';
import {useHistoryAction} from './useHistoryAction';

type Sentences = (string | false | undefined)[];

export interface Deactivation<Item> {
  /** Why it cannot be deactivated, if it cannot. */
  obstacle?(record: Item): string | false;
  /** What it still holds, and what else will change. */
  consequences?(record: Item): Sentences | Promise<Sentences>;
}

interface Options<Item> extends Deactivation<Item> {
  mayEdit(record: Item): boolean;
  nameOf(record: Item): string;
  edit(record: Item): void;
  update(id: string, changes: {active: boolean}): Promise<unknown>;
}

/** Gives a record's actions: Edit, History, then Deactivate (which asks) or Reactivate. Whoever may not edit it gets History at most. */
export function useRecordActions<Item extends StoredRecord>({
  mayEdit,
  nameOf,
  edit,
  update,
  obstacle,
  consequences = () => [],
}: Options<Item>) {
  const {t} = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const historyOf = useHistoryAction();

  const reactivate = (record: Item) => () =>
    attempt(async () => {
      await update(record.id, {active: true});
      const message = t('lists.reactivated', {name: nameOf(record)});
      toast({message, tone: 'good'});
    });

  const agreesToDeactivate = async (record: Item) =>
    confirm({
      title: t('records.deactivate.title', {name: nameOf(record)}),
      message: [...(await consequences(record)), t('records.deactivate.about')]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('lists.deactivate'),
      destructive: true,
    });

  const deactivate = (record: Item) => () =>
    attempt(async () => {
      const refusal = obstacle?.(record);
      if (refusal) return toast({message: refusal, tone: 'bad'});
      if (!(await agreesToDeactivate(record))) return;
      await update(record.id, {active: false});
      toast({
        message: t('lists.deactivated', {name: nameOf(record)}),
        action: {label: t('common.undo'), onPress: reactivate(record)},
      });
    });

  return (record: Item): Action[] => {
    const history = historyOf(record.id, nameOf(record));
    if (!mayEdit(record)) return history;
    return [
      {
        label: t('common.edit'),
        icon: 'create-outline',
        onPress: () => edit(record),
      },
      ...history,
      record.active
        ? {
            label: t('lists.deactivate'),
            icon: 'archive-outline',
            destructive: true,
            onPress: deactivate(record),
          }
        : {
            label: t('lists.reactivate'),
            icon: 'refresh',
            onPress: reactivate(record),
          },
    ];
  };
}
