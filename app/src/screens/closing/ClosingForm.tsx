import {TEXT_LIMITS} from '@stockslip/core/checks/fields';
import {canPost} from '@stockslip/core/roles/permissions';
import {type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {Select} from '../../components/choices/Select';
import {Notice} from '../../components/feedback/Notice';
import {useConfirmDiscard} from '../../components/feedback/useConfirm';
import {FormTextField} from '../../components/form/fields';
import {Columns} from '../../components/screen/Columns';
import {Screen} from '../../components/screen/Screen';
import {useSession} from '../../hooks/useSession';
import {useStaffNames} from '../../sync/useLists';
import {CashFields} from './CashFields';
import {ExpectedCard} from './ExpectedCard';
import {useBooks} from './useBooks';
import {useClosingForm, type ClosingProps} from './useClosingForm';

interface Props extends ClosingProps {
  header: (mayLeave: () => Promise<boolean>) => ReactNode;
}

export function ClosingForm({header, ...closing}: Props) {
  const {account, replacesId} = closing;
  const {t} = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const {roles} = useSession().staff;
  const books = useBooks(account.id, replacesId);
  const {form, targets, personId, setPerson} = useClosingForm(closing, books);
  const {control, submit, busy, unsaved} = form;
  const people = useStaffNames().filter(
    ({id, active, onlyReads}) => (active && !onlyReads) || id === personId,
  );

  return (
    <Screen
      title={t('cash.title')}
      span="page"
      unsaved={unsaved}
      onRefresh={books.refetch}
      footer={
        <Button
          label={t(replacesId ? 'cash.postCorrection' : 'cash.title')}
          icon="lock-closed-outline"
          busy={busy}
          submits
          onPress={submit}
        />
      }
    >
      {header(async () => !unsaved || confirmDiscard())}
      {replacesId ? <Notice message={t('cash.correcting')} /> : null}
      <Columns>
        <ExpectedCard account={account} books={books} />
        <>
          <CashFields
            form={form}
            account={account}
            books={books}
            targets={replacesId ? [] : targets}
            moves="bank"
          />
          {canPost(roles, 'cash_count') && people.length > 1 && (
            <Select
              label={t('cash.person')}
              options={people.map(({id, name}) => ({value: id, label: name}))}
              value={personId}
              onChange={setPerson}
            />
          )}
          <FormTextField
            control={control}
            name="note"
            label={t('documents.note')}
            maxLength={TEXT_LIMITS.note}
          />
        </>
      </Columns>
    </Screen>
  );
}
