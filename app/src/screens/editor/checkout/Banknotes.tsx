import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {Tap} from '../../../components/buttons/Tap';
import {useFormat} from '../../../hooks/useFormat';

interface Props {
  notes: string[];
  onChoose: (note: string) => void;
}

/** What the customer is likely to hand over. */
export function Banknotes({notes, onChoose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  if (notes.length === 0) return null;

  return (
    <View
      role="group"
      aria-label={t('checkout.handedOver')}
      className="flex-row flex-wrap gap-2"
    >
      {notes.map(note => (
        <Tap
          key={note}
          onPress={() => onChoose(note)}
          className="grow items-center justify-center rounded-control border border-accent px-2"
        >
          <Text variant="strong" tone="accent">
            {format.qty(note)}
          </Text>
        </Tap>
      ))}
    </View>
  );
}
