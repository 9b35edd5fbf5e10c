import type {DocumentSummary} from '@stockslip/core/documents/document';
import {
  nameOf,
  present,
  type StatementName,
  type Titled,
} from '@stockslip/core/printouts/printout';
import {hasDeliveryNote, printedTitle} from '@stockslip/core/printouts/titles';
import {printoutWords} from '@stockslip/core/printouts/wording';
import type {Filters} from '@stockslip/core/reports/columns';
import type {Period} from '@stockslip/core/reports/periods';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {Button} from '../../components/buttons/Button';
import {ActionSheet} from '../../components/overlays/ActionSheet';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {request} from '../../services/api';
import {usePdfActions} from './usePdfActions';

export function PdfButton({
  label,
  pdf,
  actions,
  children,
}: {
  label?: string;
  pdf: Titled;
  actions: Action[];
  children?: ReactNode;
}) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label={label ?? t('invoices.pdf')}
        icon="document-text-outline"
        variant="secondary"
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        visible={open}
        title={nameOf(pdf)}
        actions={actions}
        onClose={() => setOpen(false)}
      >
        {children}
      </ActionSheet>
    </>
  );
}

interface DocumentProps {
  document: DocumentSummary;
  /** Says "Invoice (PDF)" in place of "PDF", where there is room. */
  named?: boolean;
}

export function DocumentPdfButton({document, named}: DocumentProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {share, mail} = usePdfActions(document.partnerId);
  const params = {id: document.id};
  const titled = (deliveryNote: boolean) => ({
    title: printedTitle(document, language, deliveryNote),
    subtitle: document.number,
  });
  const shareAs = (deliveryNote: boolean) =>
    share(titled(deliveryNote), options =>
      request('getDocumentPdf', {
        params,
        query: {...options, deliveryNote: String(deliveryNote)},
      }),
    );
  const pdf = titled(false);

  return (
    <PdfButton
      label={named ? t('invoices.pdfOf', pdf) : undefined}
      pdf={pdf}
      actions={present(
        shareAs(false),
        hasDeliveryNote(document) && shareAs(true),
        mail(pdf, body => request('mailDocument', {params, body})),
      )}
    />
  );
}

interface StatementProps {
  name: StatementName;
  selection: Period & Pick<Filters, 'partnerId' | 'accountId'>;
}

export function StatementPdfButton({name, selection}: StatementProps) {
  const format = useFormat();
  const {share, mail} = usePdfActions(selection.partnerId);
  const params = {name};
  const pdf = {
    title: printoutWords[useLanguage()].statement,
    subtitle: `${format.date(selection.from)} – ${format.date(selection.to)}`,
  };

  return (
    <PdfButton
      pdf={pdf}
      actions={present(
        share(pdf, options =>
          request('getStatementPdf', {
            params,
            query: {...options, ...selection},
          }),
        ),
        mail(pdf, options =>
          request('mailStatement', {params, body: {...options, ...selection}}),
        ),
      )}
    />
  );
}
