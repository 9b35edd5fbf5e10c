import {useWide} from '../../hooks/useLayout';
import {Icon} from '../basics/Icon';
import type {Action} from './action';
import {Button} from './Button';
import {Tap} from './Tap';

const shadow = {boxShadow: '0 6px 16px rgba(0, 0, 0, 0.3)'};

/** The round button that floats over a screen. A wide window has room for its words. */
export function ActionButton({label, icon = 'add', onPress}: Action) {
  if (useWide()) return <Button label={label} icon={icon} onPress={onPress} />;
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
