import {base64} from '@scure/base';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/action';
import {ActionSheet} from '../../components/ActionSheet';
import {Tap} from '../../components/Tap';
import {Text} from '../../components/Text';
import {useToast} from '../../components/useToast';
import {useDevices} from '../../devices/useDevices';
import {PhotoTile} from './ProductThumb';
import {usePhotoSource} from './usePhotoSource';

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
  const [choosing, setChoosing] = useState(false);

  const stored = usePhotoSource(change === undefined ? photoUrl : null);
  const chosen = useMemo(
    () => change && {uri: `data:image/jpeg;base64,${base64.encode(change)}`},
    [change],
  );
  const hasPhoto = Boolean(change === undefined ? photoUrl : change);

  async function obtain(photo: () => Promise<Uint8Array | null>) {
    try {
      const bytes = await photo();
      if (bytes) onChange(bytes);
    } catch {
      toast({message: t('products.photo.unreadable'), tone: 'bad'});
    }
  }

  async function take() {
    if ((await permissions.request('camera')) === 'granted')
      return photos.take();
    toast({
      message: t('products.photo.noCamera'),
      tone: 'caution',
      action: {
        label: t('products.photo.settings'),
        onPress: () => permissions.openSettings(),
      },
    });
    return null;
  }

  const actions: Action[] = [
    {
      label: t('products.photo.take'),
      icon: 'camera-outline',
      onPress: () => obtain(take),
    },
    {
      label: t('products.photo.pick'),
      icon: 'images-outline',
      onPress: () => obtain(() => photos.pick()),
    },
  ];
  const remove: Action = {
    label: t('products.photo.remove'),
    icon: 'trash-outline',
    destructive: true,
    onPress: () => onChange(photoUrl ? null : undefined),
  };

  return (
    <>
      <Tap
        className="items-center gap-1.5 self-center"
        onPress={() => setChoosing(true)}
      >
        <PhotoTile source={chosen ?? stored} size="lg" />
        <Text variant="caption" weight="semibold" tone="accent">
          {t(hasPhoto ? 'products.photo.change' : 'products.photo.add')}
        </Text>
      </Tap>
      <ActionSheet
        visible={choosing}
        title={t('products.photo.title')}
        actions={hasPhoto ? [...actions, remove] : actions}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
