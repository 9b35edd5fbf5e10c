import type {ScreenProps} from '../../navigation/types';
import {DocumentPreview} from './DocumentPreview';
import {DraftPreview} from './DraftPreview';
import {SecondTapGuard} from './SecondTapGuard';
import {SlipPreview} from './SlipPreview';

export function PrintPreviewScreen({
  route: {params},
}: ScreenProps<'PrintPreview'>) {
  if ('documentId' in params) {
    return (
      <>
        <DocumentPreview {...params} />
        {params.justPosted && <SecondTapGuard />}
      </>
    );
  }
  if ('draftId' in params) return <DraftPreview {...params} />;
  return <SlipPreview {...params} />;
}
