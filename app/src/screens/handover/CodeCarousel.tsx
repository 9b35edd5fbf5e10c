import {useKeepAwake} from 'expo-keep-awake';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {QrCode} from '../../components/basics/QrCode';
import {Text} from '../../components/basics/Text';
import {IconButton} from '../../components/buttons/IconButton';

const TURN_MS = 1500;
const GUTTERS = 32;
const LARGEST_CODE = 400;

/** Shows each code in turn, so that the other phone is simply held still. An arrow stops the turning. */
export function CodeCarousel({codes}: {codes: string[]}) {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const [turn, setTurn] = useState(0);
  const [turning, setTurning] = useState(codes.length > 1);
  const index = turn % codes.length;
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});

  useEffect(() => {
    if (!turning) return;
    const timer = setInterval(() => setTurn(last => last + 1), TURN_MS);
    return () => clearInterval(timer);
  }, [turning]);

  const step = (by: number) => {
    setTurning(false);
    setTurn(index + codes.length + by);
  };

  return (
    <View className="gap-2">
      <QrCode
        value={codes[index] ?? ''}
        label={t('handover.code')}
        size={Math.min(width - GUTTERS, height * 0.45, LARGEST_CODE)}
      />
      {codes.length > 1 && (
        <View className="flex-row items-center justify-center gap-4">
          <IconButton
            variant="raised"
            icon="chevron-back"
            label={t('handover.previous')}
            onPress={() => step(-1)}
          />
          <Text variant="strong">
            {t('handover.position', {position: index + 1, total: codes.length})}
          </Text>
          <IconButton
            variant="raised"
            icon="chevron-forward"
            label={t('handover.next')}
            onPress={() => step(1)}
          />
        </View>
      )}
    </View>
  );
}
