import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  type ReactNode,
} from 'react';
import {Keyboard} from 'react-native';

export interface Layer {
  label: string;
  /** Also called by Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** Puts a layer in the host's window, or takes it out. */
export const PutLayer = createContext<(id: string, layer?: Layer) => void>(
  () => {
    throw new Error('A sheet belongs inside its Screen.');
  },
);

/**
 * Covers the display. Its children are drawn by the nearest OverlayHost, so
 * they see the contexts around that, and they mount anew each time it opens.
 */
export const Overlay = ({visible, ...layer}: Layer & {visible: boolean}) =>
  visible && <OpenOverlay {...layer} />;

function OpenOverlay(layer: Layer) {
  const id = useId();
  const put = useContext(PutLayer);

  useLayoutEffect(() => {
    // A keyboard that is already up would lie over the sheet.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    return () => put(id);
  }, [put, id]);
  useLayoutEffect(() => put(id, layer), [put, id, layer]);

  return null;
}
