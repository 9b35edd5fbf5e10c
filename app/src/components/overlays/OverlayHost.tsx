import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useImperativeHandle,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {Modal, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ThemedRoot} from '../../theme/ThemedRoot';
import {ConfirmOutlet} from '../feedback/ConfirmOutlet';
import {useFeedback} from '../feedback/context';
import {ToastOutlet} from '../feedback/ToastOutlet';
import {inertIf} from '../keys/inert';
import {PutLayer, type Layer} from './Overlay';
import {Presence} from './presence';

/** Is given the sheet in front, for a browser's Back to close. */
export const TopSheet = createContext<Ref<Layer>>(null);

type Layers = Map<string, Layer>;

const presence = (onScreen: boolean, onTop: boolean) =>
  !onScreen ? 'offScreen' : onTop ? 'inFront' : 'underSheet';

interface Props {
  /** A screen that another covers shows none of its sheets, and asks no question. */
  covered?: boolean;
  /** It lies around all the screens, and leaves questions to their own hosts. */
  outer?: boolean;
  children: ReactNode;
}

/**
 * Stacks all of a screen's sheets in one modal window. With a window for each,
 * iOS freezes when two close together, or when one opens as another closes.
 */
export function OverlayHost({covered, outer, children}: Props) {
  const around = useContext(Presence);
  const [layers, setLayers] = useState<Layers>(new Map());
  const put = useCallback((id: string, layer?: Layer) => {
    setLayers(before => {
      const after = new Map(before);
      if (layer) after.set(id, layer);
      else after.delete(id);
      return after;
    });
  }, []);

  return (
    <PutLayer value={put}>
      <Presence
        value={presence(!covered, layers.size === 0 && around === 'inFront')}
      >
        {children}
      </Presence>
      {!covered && !outer && <ConfirmOutlet />}
      {!covered && layers.size > 0 && <ModalWindow layers={layers} />}
    </PutLayer>
  );
}

function ModalWindow({layers}: {layers: Layers}) {
  const id = useId();
  const {openLayer} = useFeedback();
  const insets = useSafeAreaInsets();
  const [opened, setOpened] = useState(false);
  const top = [...layers.values()].at(-1);

  useEffect(() => openLayer(id), [id, openLayer]);

  const topSheet = useContext(TopSheet);
  useImperativeHandle(topSheet, () => top!, [top]);

  return (
    <Modal
      aria-label={top?.label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setOpened(true)}
      onRequestClose={top?.onClose}
    >
      <GestureHandlerRootView>
        <ThemedRoot>
          {[...layers].map(([key, layer]) => (
            <View
              key={key}
              collapsable={false}
              aria-hidden={layer !== top}
              {...inertIf(layer !== top)}
              className="absolute inset-0"
            >
              <Presence value={presence(opened, layer === top)}>
                {layer.children}
              </Presence>
            </View>
          ))}
          <ToastOutlet layer={id} position={{top: insets.top + 8}} />
        </ThemedRoot>
      </GestureHandlerRootView>
    </Modal>
  );
}
