import {
  createContext,
  useContext,
  type ComponentType,
  type JSXElementConstructor,
} from 'react';
import {ClosePane} from '../../components/screen/Pane';
import type {Destination} from '../../navigation/directory';
import type {ScreenName} from '../../navigation/params';
import {useAppNavigation} from '../../navigation/types';

/** The screens that can open beside a table. The shell hands them down, since no area imports another. */
export const DetailScreens = createContext<
  Partial<Record<ScreenName, JSXElementConstructor<never>>>
>({});

interface Props {
  detail: Destination;
  onClose: () => void;
}

export function DetailPane({detail, onClose}: Props) {
  'use memo';
  const navigation = useAppNavigation();
  const Detail = useContext(DetailScreens)[detail.name] as
    ComponentType<{route: Destination; navigation: unknown}> | undefined;

  return (
    Detail && (
      <ClosePane value={onClose}>
        <Detail route={detail} navigation={navigation} />
      </ClosePane>
    )
  );
}
