import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {documentPrinted} from '../../features/printSettings/printSettingsReducer';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../store/hooks';
import {DocumentPreview} from './DocumentPreview';
import {DraftPreview} from './DraftPreview';
import {SlipPreview} from './SlipPreview';

/** Longer than the gap in a double tap, and about what it takes to see a new screen and act on it. */
const GUARDED_MS = 500;

/** Print comes up where Post was. This covers the screen for a moment, so that a double tap does not print. */
function SecondTapGuard() {
  const [guarding, setGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setGuarding(false), GUARDED_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!guarding) return null;
  return <View collapsable={false} className="absolute inset-0" />;
}

export function PrintPreviewScreen({
  route: {params},
}: ScreenProps<'PrintPreview'>) {
  const dispatch = useAppDispatch();
  if ('slip' in params) {
    const {slip, printsId} = params;
    return (
      <SlipPreview
        slip={slip}
        onPrinted={() => printsId && dispatch(documentPrinted(printsId))}
      />
    );
  }
  return (
    <>
      {'documentId' in params ? (
        <DocumentPreview {...params} />
      ) : (
        <DraftPreview {...params} />
      )}
      {params.justPosted && <SecondTapGuard />}
    </>
  );
}
