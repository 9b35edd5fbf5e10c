import {text, TEXT_LIMITS} from '@stockslip/core/checks/fields';
import type {DocumentSummary} from '@stockslip/core/documents/document';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {useToast} from '../../components/feedback/useToast';
import {FormTextField} from '../../components/form/fields';
import {useAppForm} from '../../components/form/useAppForm';
import {Sheet} from '../../components/overlays/Sheet';
import {useVoidDocumentMutation} from '../../services/documentsApi';
import {useVoidVanSettlementMutation} from '../../services/vansApi';
import {usePull} from '../../sync/useSync';
import {VoidRefusal} from './VoidRefusal';

const schema = z.object({reason: text(TEXT_LIMITS.note)});

interface Props {
  document: Pick<DocumentSummary, 'id' | 'number'>;
  /** With the other documents of its van settlement. */
  whole?: boolean;
  onClose: () => void;
}

export function VoidSheet({document: {id, number}, whole, onClose}: Props) {
  const {t} = useTranslation();
  const toast = useToast();
  const pull = usePull();
  const alone = useVoidDocumentMutation();
  const together = useVoidVanSettlementMutation();
  const [voidDocument, {error}] = whole ? together : alone;

  const form = useAppForm({
    schema,
    defaultValues: {reason: ''},
    async onSubmit(body) {
      const {data} = await voidDocument({params: {id}, body});
      if (!data) return;
      void pull();
      onClose();
      toast({message: t('documents.void.done', {number})});
    },
  });

  return (
    <Sheet
      visible
      title={t('documents.void.title', {number})}
      unsaved={form.unsaved}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('documents.void.confirm')}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      {error ? (
        <VoidRefusal error={error} />
      ) : (
        <Text tone="muted">{t('documents.void.effect')}</Text>
      )}
      <FormTextField
        control={form.control}
        name="reason"
        label={t('documents.void.reason')}
        placeholder={t('documents.void.reasonExample')}
        multiline
      />
    </Sheet>
  );
}
