import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {Section} from '../../components/cards/Section';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import type {ScreenProps} from '../../navigation/types';
import {CostRiseNotice} from '../../parts/documents/CostRiseNotice';
import {DocumentPdfButton} from '../../parts/pdf/PdfButton';
import {useLabelsAction} from '../../parts/products/useLabelsAction';
import {useGetDocumentQuery} from '../../services/documentsApi';
import {DocumentActions} from './DocumentActions';
import {DocumentFacts} from './DocumentFacts';
import {DocumentHead} from './DocumentHead';
import {LineRow} from './LineRow';
import {LinkedDocuments} from './LinkedDocuments';
import {SettlementLink} from './SettlementLink';
import {Settlements} from './Settlements';

export function DocumentDetailScreen({
  route,
  navigation,
}: ScreenProps<'DocumentDetail'>) {
  const {t} = useTranslation();
  const {id} = route.params;
  const {
    currentData: document,
    error,
    refetch,
  } = useGetDocumentQuery({params: {id}});
  const labelsOf = useLabelsAction();
  const bought = document?.type === 'purchase' && document.status === 'posted';

  return (
    <Screen
      title={
        document
          ? t(`common.documentTypes.${document.type}`)
          : t('documents.one')
      }
      menu={bought ? labelsOf({documentId: id}) : undefined}
      scroll={false}
      footer={
        document && (
          <ButtonRow>
            <DocumentPdfButton document={document} />
            <Button
              label={t('common.print')}
              icon="print-outline"
              onPress={() => navigation.push('PrintPreview', {documentId: id})}
            />
          </ButtonRow>
        )
      }
    >
      <PagedList
        items={document?.cashCount ? [] : document?.lines}
        error={error}
        onRefresh={refetch}
        keyOf={(_, index) => String(index)}
        renderItem={line =>
          document ? <LineRow document={document} line={line} /> : null
        }
        empty={null}
        header={
          document && (
            <>
              <DocumentHead document={document} />
              {document.status === 'posted' && (
                <CostRiseNotice document={document} />
              )}
              <SettlementLink document={document} />
              <DocumentActions document={document} />
              <Settlements document={document} />
              {!document.cashCount && (
                <Section
                  title={t('documents.lines', {count: document.lines.length})}
                />
              )}
            </>
          )
        }
        footer={
          document && (
            <>
              <LinkedDocuments document={document} />
              <DocumentFacts document={document} />
            </>
          )
        }
      />
    </Screen>
  );
}
