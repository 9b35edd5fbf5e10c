import type {Product} from '@stockslip/core/records/schemas';
import {Image, type ImageSource} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import {IconTile} from '../../components/basics/IconTile';
import {classes} from '../../theme/classes';
import {usePhotoSource} from './usePhotoSource';

interface Sized {
  size?: 'md' | 'lg';
}

/** The icon shows until the photo has come, and stays if it cannot. */
export function PhotoTile({
  source,
  size = 'md',
  service,
}: Sized & {source?: ImageSource; service?: boolean}) {
  return (
    <View
      aria-hidden
      className={classes(
        'overflow-hidden',
        size === 'md' ? 'rounded-xl' : 'rounded-sheet',
      )}
    >
      <IconTile icon={service ? 'car-outline' : 'cube-outline'} size={size} />
      {source && (
        <Image
          alt=""
          source={source}
          recyclingKey={source.cacheKey}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function ProductThumb({
  product,
  size,
}: Sized & {product: Pick<Product, 'photoUrl'> & {service?: boolean}}) {
  return (
    <PhotoTile
      source={usePhotoSource(product.photoUrl)}
      service={product.service}
      size={size}
    />
  );
}
