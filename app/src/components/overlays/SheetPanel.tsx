import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useWide} from '../../hooks/useLayout';
import {classes} from '../../theme/classes';
import {Appear} from '../basics/Appear';
import {Text} from '../basics/Text';
import {IconButton} from '../buttons/IconButton';
import {FocusArea} from '../keys/FocusArea';
import {ScrollClearance} from '../screen/scrollClearance';
import {Scrim} from './Scrim';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in view above the keyboard while the rest scrolls. */
  footer?: ReactNode;
  /** Turn off for a tall sheet whose child scrolls by itself. */
  scroll?: boolean;
  /** In a wide window it has room for two columns. */
  large?: boolean;
}

const LONG_TITLE = 24;

/** Rises from the foot of a phone, and stands as a dialog in the middle of a wide window. */
export function SheetPanel({
  title,
  onClose,
  children,
  footer,
  scroll = true,
  large,
}: SheetPanelProps) {
  'use memo';
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  const overflows = needed - room > 1;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      className={classes('flex-1', wide ? 'justify-center' : 'justify-end')}
      style={{paddingTop: insets.top + 24}}
    >
      <Scrim onPress={onClose} />
      <Appear
        rise={wide ? 12 : 80}
        style={[
          styles.panel,
          wide && styles.dialog,
          !scroll && styles.tall,
          !scroll && wide && styles.tallDialog,
          large && wide && styles.largeDialog,
        ]}
      >
        <FocusArea
          field
          onAccessibilityEscape={onClose}
          className={classes(
            'shrink grow border border-line bg-surface',
            wide
              ? 'overflow-hidden rounded-card'
              : '-mx-px rounded-t-sheet border-b-0',
          )}
          style={{paddingBottom: wide ? 4 : insets.bottom}}
        >
          <View className="flex-row items-center pb-1 pl-5 pr-2.5 pt-3.5">
            <Text
              role="heading"
              aria-level={2}
              variant={title.length > LONG_TITLE ? 'heading' : 'title'}
              weight="bold"
              numberOfLines={3}
              className="flex-1"
            >
              {title}
            </Text>
            <IconButton
              label={t('common.close')}
              icon="close"
              tone="muted"
              onPress={onClose}
            />
          </View>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              // It may hold nothing else for a keyboard to scroll it by.
              tabIndex={overflows ? 0 : undefined}
              onLayout={event => setRoom(event.nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setNeeded(height)}
              contentContainerClassName={classes(
                'gap-3 px-5 pt-1',
                footer ? 'pb-2.5' : 'pb-4',
              )}
            >
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1">
              <ScrollClearance value={16}>{children}</ScrollClearance>
            </View>
          )}
          {footer ? (
            <View
              className={classes(
                'gap-2.5 border-t px-5 pb-4 pt-2',
                overflows ? 'border-line' : 'border-surface',
              )}
            >
              {footer}
            </View>
          ) : null}
        </FocusArea>
      </Appear>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  panel: {flexShrink: 1, width: '100%', maxWidth: 640, alignSelf: 'center'},
  tall: {flexGrow: 1},
  dialog: {maxWidth: 520, marginBottom: 24},
  tallDialog: {maxHeight: 640},
  largeDialog: {width: '95%', maxWidth: 940, maxHeight: 1000},
});
