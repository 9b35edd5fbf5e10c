import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../basics/Text';
import {IconButton} from '../buttons/IconButton';
import {Tap} from '../buttons/Tap';

interface Props {
  /** What is counted. It names the buttons: "Increase copies". */
  label: string;
  value: string;
  onDecrease: () => void;
  onIncrease: () => void;
  canDecrease?: boolean;
  canIncrease?: boolean;
  onPressValue?: () => void;
}

export function Stepper({
  label,
  value,
  onDecrease,
  onIncrease,
  canDecrease = true,
  canIncrease = true,
  onPressValue,
}: Props) {
  'use memo';
  const {t} = useTranslation();
  const figure = (
    <Text aria-live="polite" weight="bold" className="min-w-11 text-center">
      {value}
    </Text>
  );
  return (
    <View
      role="group"
      aria-label={label}
      className="flex-row items-center rounded-control bg-raised"
    >
      <IconButton
        label={t('common.decrease', {name: label})}
        icon="remove"
        size={18}
        disabled={!canDecrease}
        onPress={onDecrease}
      />
      {onPressValue ? (
        <Tap
          aria-label={`${label}: ${value}`}
          onPress={onPressValue}
          className="justify-center"
        >
          {figure}
        </Tap>
      ) : (
        figure
      )}
      <IconButton
        label={t('common.increase', {name: label})}
        icon="add"
        size={18}
        disabled={!canIncrease}
        onPress={onIncrease}
      />
    </View>
  );
}
