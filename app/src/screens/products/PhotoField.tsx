import {base64} from '@scure/base';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {IconButton} from '../../components/buttons/IconButton';
import {Card} from '../../components/cards/Card';
import {useToast} from '../../components/feedback/useToast';
import {useDevices} from '../../devices/useDevices';
import {PhotoTile} from '../../parts/products/ProductThumb';
import {usePhotoSource} from '../../parts/products/usePhotoSource';

/** A new JPEG, null to remove the stored photo, or undefined to leave it as it is. */
export type PhotoChange = Uint8Array | null | undefined;

interface Props {
  photoUrl?: string | null;
  change: PhotoChange;
  onChange: (change: PhotoChange) => void;
}

export function PhotoField({photoUrl, change, onChange}: Props) {
  const {t} = useTranslation();
  const toast = useToast();
  const {photos, permissions} = useDevices();

  const keptUrl = change === undefined ? photoUrl : null;
  const kept = usePhotoSource(keptUrl);
  const chosen = useMemo(
    () => change && {uri: `data:image/jpeg;base64,${base64.encode(change)}`},
    [change],
  );

  async function take() {
    if ((await permissions.request('camera')) === 'granted')
      return photos.take?.() ?? null;
    toast({
      message: t('products.photo.noCamera'),
      tone: 'caution',
      action: {
        label: t('products.photo.settings'),
        onPress: () => permissions.openSettings?.(),
      },
    });
    return null;
  }

  const accept = (photo: Promise<Uint8Array | null>) =>
    photo.then(
      bytes => bytes && onChange(bytes),
      () => toast({message: t('products.photo.unreadable'), tone: 'bad'}),
    );

  return (
    <Card
      label={t('products.photo.title')}
      className="flex-row items-center gap-4"
    >
      <PhotoTile source={chosen ?? kept} size="lg" />
      <View className="flex-1 gap-2">
        <Text variant="caption" weight="semibold">
          {t('products.photo.title')}
        </Text>
        <View className="flex-row gap-2">
          {photos.take && (
            <IconButton
              label={t('products.photo.take')}
              icon="camera-outline"
              variant="raised"
              tone="accent"
              onPress={() => accept(take())}
            />
          )}
          <IconButton
            label={t('products.photo.pick')}
            icon="images-outline"
            variant="raised"
            tone="accent"
            onPress={() => accept(photos.pick())}
          />
          {chosen || keptUrl ? (
            <IconButton
              label={t('products.photo.remove')}
              icon="trash-outline"
              variant="raised"
              tone="bad"
              onPress={() => onChange(photoUrl ? null : undefined)}
            />
          ) : null}
        </View>
      </View>
    </Card>
  );
}
