import {MOST_LINES} from '@stockslip/core/documents/input';
import {COUNT_STARTS, type CountStart} from '@stockslip/core/drafts/draft';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {RadioGroup} from '../../../components/choices/RadioGroup';
import {useToast} from '../../../components/feedback/useToast';
import {Sheet} from '../../../components/overlays/Sheet';
import {fillFromBooks} from '../../../features/drafts/countBooks';
import {useAttempt} from '../../../hooks/useAttempt';
import {GroupChips} from '../../../parts/groups/GroupChips';
import {useAppDispatch} from '../../../store/hooks';
import {useCatalogue} from '../../../sync/useCatalogue';
import {useProductGroups} from '../../../sync/useProductGroups';
import {useFirstPull} from '../../../sync/useSync';
import {useEditor} from '../editorContext';
import {useFullText} from '../useFullText';

export function FillCountButton() {
  const {t} = useTranslation();
  const full = useFullText();
  const toast = useToast();
  const attempt = useAttempt();
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const stockKnown = useFirstPull().done;
  const {draft} = useEditor();
  const [choosing, setChoosing] = useState(false);
  const [groupId, setGroupId] = useState<string>();
  const {labelOf} = useProductGroups();
  const {warehouse} = draft;
  if (!warehouse) return null;

  const fill = async (startFrom: CountStart) => {
    const held = await dispatch(
      fillFromBooks(draft.id, startFrom, catalogue, groupId),
    );
    if (held === 0) {
      const message = groupId
        ? t('groups.noneHeld', {group: labelOf(groupId), name: warehouse.name})
        : t('editor.count.emptyWarehouse', warehouse);
      toast({message});
    } else if (held > MOST_LINES) {
      toast({message: full, tone: 'caution'});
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
      <Sheet
        visible={choosing}
        title={t('editor.count.fill')}
        onClose={() => setChoosing(false)}
      >
        <GroupChips value={groupId} onChange={setGroupId} />
        <RadioGroup<CountStart | null>
          options={COUNT_STARTS.map(value => ({
            value,
            label: t(`editor.count.start.${value}`),
            note: t(`editor.count.start.${value}Note`),
          }))}
          value={null}
          onChange={startFrom => {
            setChoosing(false);
            if (startFrom) void attempt(() => fill(startFrom));
          }}
        />
      </Sheet>
    </>
  );
}
