import type {ImageSource} from 'expo-image';
import {useEffect, useState} from 'react';
import {selectServerAddress} from '../../features/session/selectors';
import {accessToken} from '../../features/session/sessionActions';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

/** A stored photo as expo-image takes it. Only the company's staff may fetch one. */
export function usePhotoSource(photoUrl?: string | null) {
  const dispatch = useAppDispatch();
  const address = useAppSelector(selectServerAddress);
  const uri = photoUrl && address + photoUrl;
  const [source, setSource] = useState<ImageSource>();

  useEffect(() => {
    if (!uri) return;
    let current = true;
    const show = (headers?: Record<string, string>) =>
      current && setSource({uri, cacheKey: uri, headers});
    dispatch(accessToken()).then(
      token => show({Authorization: `Bearer ${token}`}),
      // Offline there is no fresh token, but the photo may be in the cache.
      () => show(),
    );
    return () => {
      current = false;
    };
  }, [dispatch, uri]);

  return source?.uri === uri ? source : undefined;
}
