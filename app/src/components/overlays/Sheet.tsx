import {useAskBeforeLeaving} from '../../hooks/useAskBeforeLeaving';
import {useConfirmDiscard} from '../feedback/useConfirm';
import {Overlay} from './Overlay';
import {SheetPanel, type SheetPanelProps} from './SheetPanel';

interface Props extends SheetPanelProps {
  visible: boolean;
  /** Asks before the user closes it. */
  unsaved?: boolean;
}

export function Sheet({visible, unsaved, onClose, ...panel}: Props) {
  const confirmDiscard = useConfirmDiscard();
  useAskBeforeLeaving(visible && unsaved);
  const close = async () => {
    if (!unsaved || (await confirmDiscard())) onClose();
  };
  return (
    <Overlay visible={visible} label={panel.title} onClose={close}>
      <SheetPanel {...panel} onClose={close} />
    </Overlay>
  );
}
