import {MOST_LINES} from '@stockslip/core/documents/input';
import {COUNT_STARTS, type CountStart} from '@stockslip/core/drafts/draft';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {ChoiceSheet} from '../../../components/choices/ChoiceSheet';
import {useToast} from '../../../components/feedback/useToast';
import {fillFromBooks} from '../../../features/drafts/countBooks';
import {useAttempt} from '../../../hooks/useAttempt';
import {useFormat} from '../../../hooks/useFormat';
import {useAppDispatch} from '../../../store/hooks';
import {useCatalogue} from '../../../sync/useCatalogue';
import {useFirstPull} from '../../../sync/useSync';
import {useEditor} from '../editorContext';

export function FillCountButton() {
  const {t} = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const attempt = useAttempt();
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const stockKnown = useFirstPull().done;
  const {draft} = useEditor();
  const [choosing, setChoosing] = useState(false);
  const {warehouse} = draft;
  if (!warehouse) return null;

  const fill = async (startFrom: CountStart) => {
    const held = await dispatch(fillFromBooks(draft.id, startFrom, catalogue));
    if (held === 0) {
      toast({message: t('editor.count.emptyWarehouse', warehouse)});
    } else if (held > MOST_LINES) {
      const most = format.qty(String(MOST_LINES));
      toast({message: t('editor.full', {most}), tone: 'caution'});
    }
  };

  return (
    <>
      <Button
        label={t('editor.count.fill')}
        icon="list-outline"
        variant="secondary"
        disabled={!stockKnown}
        onPress={() => setChoosing(true)}
      />
      <ChoiceSheet
        visible={choosing}
        title={t('editor.count.fill')}
        options={COUNT_STARTS.map(value => ({
          value,
          label: t(`editor.count.start.${value}`),
          note: t(`editor.count.start.${value}Note`),
        }))}
        value={null}
        onChange={startFrom => attempt(() => fill(startFrom))}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
