import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {Tap} from '../../../components/buttons/Tap';
import {useFormat} from '../../../hooks/useFormat';
import type {Key} from './keys';

const ROWS: Key[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['point', '0', 'back'],
];

const FLAT_ROWS: Key[][] = [
  ['1', '2', '3', '4', '5', 'back'],
  ['6', '7', '8', '9', '0', 'point'],
];

interface Props {
  /** Two rows, which leave room for a list above. */
  flat?: boolean;
  onKey: (key: Key) => void;
}

export const NumberPad = memo(function NumberPad({flat, onKey}: Props) {
  const {t} = useTranslation();
  const {decimalSign} = useFormat();
  const gap = flat ? 'gap-1' : 'gap-2';

  return (
    <View role="group" aria-label={t('editor.keypad.name')} className={gap}>
      {(flat ? FLAT_ROWS : ROWS).map(row => (
        <View key={row[0]} className={`flex-row ${gap}`}>
          {row.map(key => (
            <Tap
              key={key}
              aria-label={
                key === 'point' || key === 'back'
                  ? t(`editor.keypad.${key}`)
                  : key
              }
              onPress={() => onKey(key)}
              className="flex-1 items-center justify-center rounded-control bg-raised py-2.5"
            >
              {key === 'back' ? (
                <Icon name="backspace-outline" size={24} />
              ) : (
                <Text variant="title" weight="semibold">
                  {key === 'point' ? decimalSign : key}
                </Text>
              )}
            </Tap>
          ))}
        </View>
      ))}
    </View>
  );
});
