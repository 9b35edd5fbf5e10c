import {useNavigation} from '@react-navigation/native';
import {lineCount} from '@stockslip/core/drafts/draft';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/feedback/useToast';
import {useAttempt} from '../../hooks/useAttempt';
import {useAppDispatch} from '../../store/hooks';
import {useCatalogue} from '../../sync/useCatalogue';
import {putDraft} from './draftActions';
import {draftEvents} from './draftsReducer';
import {draftFromSeed, type DraftSeed} from './seeds';

export function useStartDocument() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const catalogue = useCatalogue();
  const toast = useToast();
  const attempt = useAttempt();
  const starting = useRef(false);

  async function open(seed: DraftSeed) {
    const draft = await dispatch(draftFromSeed(seed, catalogue));
    if (draft.source && lineCount(draft) === 0)
      return toast({message: t('editor.nothingToReturn'), tone: 'caution'});
    dispatch(draftEvents.opened(draft));
    navigation.navigate('Editor', {draftId: draft.id});
  }

  return {
    /** Opens a new draft in the editor, or says why it cannot. */
    async start(seed: DraftSeed) {
      // A second tap while the first is under way would leave a second draft.
      if (starting.current) return;
      starting.current = true;
      await attempt(() => open(seed));
      starting.current = false;
    },

    /** Adds drafts without opening them. Resolves to whether all reached the phone's storage. */
    async create(seeds: readonly DraftSeed[]) {
      const drafts = await Promise.all(
        seeds.map(seed => dispatch(draftFromSeed(seed, catalogue))),
      );
      const saved = await Promise.all(
        drafts.map(draft => dispatch(putDraft(draft))),
      );
      return saved.every(Boolean);
    },
  };
}
