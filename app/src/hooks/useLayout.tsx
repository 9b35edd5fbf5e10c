import {createContext, useContext, type ReactNode} from 'react';
import {Dimensions, useWindowDimensions} from 'react-native';

/** A tablet has the narrow side bar. A desk has the full one, and room for a pane beside a table. */
export type Layout = 'phone' | 'tablet' | 'desk';

const TABLET_WIDTH = 720;
const DESK_WIDTH = 1100;
/** A display that is lower than this belongs to a phone on its side. */
const TABLET_HEIGHT = 500;

const LayoutContext = createContext<Layout>('phone');

function layoutAt(width: number): Layout {
  if (width < TABLET_WIDTH || Dimensions.get('screen').height < TABLET_HEIGHT)
    return 'phone';
  return width < DESK_WIDTH ? 'tablet' : 'desk';
}

export function LayoutProvider({children}: {children: ReactNode}) {
  const {width} = useWindowDimensions();
  return <LayoutContext value={layoutAt(width)}>{children}</LayoutContext>;
}

export const useLayout = () => useContext(LayoutContext);

export const useWide = () => useLayout() !== 'phone';
