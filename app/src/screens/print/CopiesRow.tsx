import {MOST_COPIES} from '@stockslip/core/slips/paper';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile} from '../../components/basics/IconTile';
import {Text} from '../../components/basics/Text';
import {Stepper} from '../../components/inputs/Stepper';

interface Props {
  value: number;
  onChange: (copies: number) => void;
}

export function CopiesRow({value, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5">
      <IconTile icon="copy-outline" />
      <Text variant="strong" className="flex-1">
        {t('print.copies')}
      </Text>
      <Stepper
        label={t('print.copies')}
        value={String(value)}
        canDecrease={value > 1}
        canIncrease={value < MOST_COPIES}
        onDecrease={() => onChange(value - 1)}
        onIncrease={() => onChange(value + 1)}
      />
    </View>
  );
}
