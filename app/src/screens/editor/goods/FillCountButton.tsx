import {MOST_LINES} from '@stockslip/core/documents/input';
import {fillCount} from '@stockslip/core/drafts/count';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ChoiceSheet} from '../../../components/ChoiceSheet';
import {useToast} from '../../../components/useToast';
import {useAttempt} from '../../../hooks/useAttempt';
import {useFormat} from '../../../hooks/useFormat';
import {qtyIn} from '../../../sync/stockLevels';
import {useCatalogue} from '../../../sync/useCatalogue';
import {useFirstPull} from '../../../sync/useSync';
import {useEditor} from '../editorContext';
import {newLineId} from '../newLineId';

const STARTS = ['books', 'zero'] as const;

export function FillCountButton() {
  const {t} = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const attempt = useAttempt();
  const catalogue = useCatalogue();
  const stockKnown = useFirstPull().done;
  const {draft, edit} = useEditor();
  const [choosing, setChoosing] = useState(false);
  const {warehouse} = draft;
  if (!warehouse) return null;

  const fill = async (startFrom: (typeof STARTS)[number]) => {
    const held = await catalogue.heldIn(warehouse.id, MOST_LINES + 1);
    const holdings = held.map(product => ({
      lineId: newLineId(),
      product,
      onHand: qtyIn(product.stock, warehouse.id),
    }));
    edit(current => fillCount(current, holdings, startFrom));

    if (held.length === 0) {
      toast({message: t('editor.count.emptyWarehouse', warehouse)});
    } else if (held.length > MOST_LINES) {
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
        options={STARTS.map(value => ({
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
