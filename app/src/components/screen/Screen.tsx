import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {createContext, useContext, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAskBeforeLeaving} from '../../hooks/useAskBeforeLeaving';
import {useWide} from '../../hooks/useLayout';
import {usePageTitle} from '../../hooks/usePageTitle';
import {classes} from '../../theme/classes';
import type {Action} from '../buttons/action';
import {ToastOutlet} from '../feedback/ToastOutlet';
import {useConfirmDiscard} from '../feedback/useConfirm';
import {FocusArea} from '../keys/FocusArea';
import {inertIf} from '../keys/inert';
import {usePullToRefresh} from '../lists/usePullToRefresh';
import {OverlayHost} from '../overlays/OverlayHost';
import {ActionBar} from './ActionBar';
import {Header} from './Header';
import {ClosePane, Pane} from './Pane';
import {ScrollClearance} from './scrollClearance';

/** What stands under the header of whichever screen is in front. */
export const ScreenBanner = createContext<ReactNode>(null);

interface Props {
  title: string;
  children?: ReactNode;
  menu?: Action[];
  /** The contents of the bottom action bar. */
  footer?: ReactNode;
  /** Takes the bar away for a while, without the cost of building it again. */
  footerHidden?: boolean;
  /** Turn off where the child scrolls by itself, as a PagedList does. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  /** Asks before the user leaves. */
  unsaved?: boolean;
  /**
   * How much of a wide window it takes: a `column` to read or fill in, a `page`
   * for two of them, or the `full` width. A `split` page has its footer at its side.
   */
  span?: keyof typeof WIDEST;
}

const WIDEST = {column: 720, page: 1120, split: 1120, full: undefined};

const GUTTER = 16;

/** A whole screen, or a pane where a table has opened it beside itself. */
export function Screen(props: Props) {
  const closePane = useContext(ClosePane);
  return closePane ? (
    <Pane {...props} onClose={closePane} />
  ) : (
    <WholeScreen {...props} />
  );
}

function WholeScreen({
  title,
  children,
  menu,
  footer,
  footerHidden,
  scroll = true,
  onRefresh,
  unsaved,
  span = 'column',
}: Props) {
  'use memo';
  const navigation = useNavigation();
  const focused = useIsFocused();
  const confirmDiscard = useConfirmDiscard();
  const refreshControl = usePullToRefresh(onRefresh);
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const banner = useContext(ScreenBanner);
  usePageTitle(focused && title);

  useAskBeforeLeaving(unsaved);
  usePreventRemove(Boolean(unsaved), async ({data}) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  const homeBar = aboveTabs && !wide ? 0 : insets.bottom;
  const clearance = GUTTER + (footer && !footerHidden ? 0 : homeBar);
  const split = wide && span === 'split';
  const column = wide
    ? ({width: '100%', maxWidth: WIDEST[span], alignSelf: 'center'} as const)
    : undefined;

  return (
    <OverlayHost covered={!focused}>
      <KeyboardAvoidingView
        {...inertIf(!focused)}
        behavior="padding"
        // The keyboard covers the home bar, so the room kept for that is given back.
        keyboardVerticalOffset={Math.min(GUTTER - homeBar, 0)}
        className={classes(
          'flex-1 bg-canvas',
          aboveTabs && !focused && 'out-of-sight',
        )}
        style={{paddingLeft: insets.left, paddingRight: insets.right}}
      >
        <Header title={title} menu={menu} escapes={span !== 'full'} />
        {focused && banner}
        <FocusArea
          field={unsaved !== undefined}
          className={split ? 'flex-1 flex-row' : 'flex-1'}
        >
          <View className="flex-1" style={scroll || split ? undefined : column}>
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                refreshControl={refreshControl}
                contentContainerStyle={{
                  ...column,
                  flexGrow: 1,
                  gap: 12,
                  padding: GUTTER,
                  paddingBottom: clearance,
                }}
              >
                {children}
              </ScrollView>
            ) : (
              <ScrollClearance value={clearance}>{children}</ScrollClearance>
            )}
            {focused && (
              <ToastOutlet only="news" position={{bottom: clearance}} />
            )}
          </View>
          {footer ? (
            <View style={{display: footerHidden ? 'none' : 'flex'}}>
              <ActionBar inset={homeBar} column={column} beside={split}>
                {footer}
              </ActionBar>
            </View>
          ) : null}
        </FocusArea>
        {focused && (
          <ToastOutlet only="refusals" position={{top: insets.top + 4}} />
        )}
      </KeyboardAvoidingView>
    </OverlayHost>
  );
}
