// expo-image-picker and @bam.tech/react-native-image-resizer. A picture's bytes are its description in JSON.
import {disk} from './fileSystem';

export const gallery = {choice: null};

export const launchImageLibraryAsync = async () =>
  gallery.choice
    ? {canceled: false, assets: [{uri: 'file:///cache/original.heic'}]}
    : {canceled: true, assets: null};

export const launchCameraAsync = launchImageLibraryAsync;

export default {
  // It enlarges a small picture unless told not to.
  async createResizedImage(
    _uri,
    mostWidth,
    mostHeight,
    format,
    _quality,
    _rotation,
    _path,
    keepMeta,
    {onlyScaleDown = false} = {},
  ) {
    const {width, height, place} = gallery.choice;
    const scale = Math.min(
      mostWidth / width,
      mostHeight / height,
      onlyScaleDown ? 1 : Infinity,
    );
    const uri = 'file:///cache/resized.jpg';
    const picture = {
      format,
      width: width * scale,
      height: height * scale,
      place: keepMeta ? place : undefined,
    };
    disk.set(uri, Buffer.from(JSON.stringify(picture)));
    return {uri};
  },
};
