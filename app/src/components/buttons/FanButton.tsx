import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Appear} from '../basics/Appear';
import {Icon} from '../basics/Icon';
import {IconTile} from '../basics/IconTile';
import {Text} from '../basics/Text';
import {Overlay} from '../overlays/Overlay';
import {Scrim} from '../overlays/Scrim';
import type {Action} from './action';
import {Tap} from './Tap';

const STEP = 64;

const shadow = {boxShadow: '0 6px 16px rgba(0, 0, 0, 0.3)'};

function RoundButton({label, icon = 'add', onPress}: Action) {
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      className="h-14 w-14 items-center justify-center rounded-full bg-primary"
      style={shadow}
    >
      <Icon name={icon} size={28} tone="onPrimary" />
    </Tap>
  );
}

/** A round button whose actions fan out above it. It follows the screen's content, and so covers none. */
export function FanButton({
  label,
  actions,
}: {
  label: string;
  actions: Action[];
}) {
  const {t} = useTranslation();
  const anchor = useRef<View>(null);
  // Set while open: how far down the display the button's lower edge is.
  const [foot, setFoot] = useState<number>();
  const open = () =>
    anchor.current?.measure((_x, _y, _width, height, _pageX, pageY) =>
      setFoot(pageY + height),
    );
  const close = () => setFoot(undefined);

  return (
    <View ref={anchor} collapsable={false} className="mt-auto self-end">
      <RoundButton label={label} onPress={open} />
      <Overlay visible={foot !== undefined} label={label} onClose={close}>
        <Scrim onPress={close} />
        <View
          pointerEvents="box-none"
          className="items-end justify-end gap-2.5 px-4"
          style={{height: foot}}
        >
          {actions.map((action, index) => (
            <Appear key={action.label} rise={(actions.length - index) * STEP}>
              <Tap
                aria-label={action.label}
                className="flex-row items-center gap-3 rounded-card border border-line bg-surface p-[7px] pl-4"
                onPress={() => {
                  close();
                  action.onPress();
                }}
              >
                <Text variant="strong">{action.label}</Text>
                <IconTile icon={action.icon ?? 'add'} />
              </Tap>
            </Appear>
          ))}
          <RoundButton label={t('common.close')} icon="close" onPress={close} />
        </View>
      </Overlay>
    </View>
  );
}
