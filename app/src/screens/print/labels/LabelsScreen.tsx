import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../navigation/types';
import {RecordScreen} from '../../../parts/records/RecordScreen';
import {useGetDocumentQuery} from '../../../services/documentsApi';
import {Labels} from './Labels';
import {wantedFor} from './useLabelRows';

function DocumentLabels({id}: {id: string}) {
  const {t} = useTranslation();
  const query = useGetDocumentQuery({params: {id}});
  return (
    <RecordScreen title={t('labels.title')} query={query}>
      {document => <Labels atFirst={wantedFor(document)} />}
    </RecordScreen>
  );
}

export function LabelsScreen({route: {params = {}}}: ScreenProps<'Labels'>) {
  const {documentId, products = []} = params;
  return documentId ? (
    <DocumentLabels key={documentId} id={documentId} />
  ) : (
    <Labels key={JSON.stringify(products)} atFirst={products} />
  );
}
