import {createContext, useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Text} from '../basics/Text';
import type {Action} from '../buttons/action';
import {IconButton} from '../buttons/IconButton';
import {useKeys} from '../keys/useKeys';
import {OverflowMenu} from './OverflowMenu';
import {ScrollClearance} from './scrollClearance';

/** That of a phone, for which the screens in it were made. */
const PANE_WIDTH = 360;

/** Given around a screen that is to be drawn as a pane beside a table. */
export const ClosePane = createContext<(() => void) | null>(null);

/** The width of the pane around a component, or else of the window. */
export function useScreenWidth() {
  const {width} = useWindowDimensions();
  return useContext(ClosePane) ? PANE_WIDTH : width;
}

interface Props {
  title: string;
  children?: ReactNode;
  menu?: Action[];
  footer?: ReactNode;
  scroll?: boolean;
  onClose: () => void;
}

export function Pane({
  title,
  children,
  menu = [],
  footer,
  scroll = true,
  onClose,
}: Props) {
  const {t} = useTranslation();
  useKeys({Escape: onClose});

  return (
    <View
      role="complementary"
      aria-label={title}
      className="overflow-hidden rounded-card border border-line bg-surface"
      style={{width: PANE_WIDTH}}
    >
      <View className="flex-row items-center border-b border-muted/25 pl-4 pr-1">
        <Text role="heading" aria-level={2} variant="label" className="flex-1">
          {title}
        </Text>
        {menu.length > 0 && (
          <OverflowMenu title={title} actions={menu} tone="muted" />
        )}
        <IconButton
          label={t('common.close')}
          icon="close"
          tone="muted"
          onPress={onClose}
        />
      </View>
      {scroll ? (
        <ScrollView tabIndex={0} contentContainerClassName="grow gap-3 p-4">
          {children}
        </ScrollView>
      ) : (
        <ScrollClearance value={16}>{children}</ScrollClearance>
      )}
      {footer ? (
        <View className="gap-3 border-t border-muted/25 p-3">{footer}</View>
      ) : null}
    </View>
  );
}
