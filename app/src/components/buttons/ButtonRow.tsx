import {Children, type ReactNode} from 'react';
import {View} from 'react-native';
import {classes} from '../../theme/classes';

/** The last button is the main one, and takes the spare room. One that does not fit goes to the next line whole. */
export function ButtonRow({children}: {children: ReactNode}) {
  const last = Children.count(children) - 1;
  return (
    <View className="flex-row flex-wrap items-center gap-2.5">
      {Children.map(
        children,
        (button, place) =>
          button && (
            <View
              className={classes(
                'max-w-full',
                place === last ? 'grow-[20]' : 'grow',
              )}
            >
              {button}
            </View>
          ),
      )}
    </View>
  );
}
