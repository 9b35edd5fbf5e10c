import {useEffect, useId} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ConfirmOutlet} from './feedback/ConfirmOutlet';
import {useFeedback} from './feedback/context';
import {ToastOutlet} from './feedback/ToastOutlet';
import {ModalWindow, type ModalWindowProps} from './ModalWindow';

/** A modal window in which toasts and questions still show. Its children mount anew each time it opens. */
export function Overlay({
  visible,
  children,
  ...props
}: ModalWindowProps & {visible: boolean}) {
  const layer = useId();
  const {openLayer} = useFeedback();
  const {top} = useSafeAreaInsets();

  useEffect(
    () => (visible ? openLayer(layer) : undefined),
    [visible, layer, openLayer],
  );

  if (!visible) return null;
  return (
    <ModalWindow {...props}>
      {children}
      <ToastOutlet layer={layer} position={{top: top + 8}} />
      <ConfirmOutlet layer={layer} />
    </ModalWindow>
  );
}
