import type {CameraProps} from '@stockslip/app/src/devices/scanner';
import {useEffect, useEffectEvent, useRef, useSyncExternalStore} from 'react';
import {runCamera} from './camera';

const FILLING = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

function watchVisibility(onChange: () => void) {
  document.addEventListener('visibilitychange', onChange);
  return () => document.removeEventListener('visibilitychange', onChange);
}

/** Holds the camera only while it is mounted and its tab is in view. */
export function CameraView(props: CameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const hidden = useSyncExternalStore(watchVisibility, () => document.hidden);
  const onRead = useEffectEvent(props.onRead);
  const onAsking = useEffectEvent(props.onAsking);
  const onFailure = useEffectEvent(props.onFailure);

  useEffect(() => {
    if (!isSecureContext) return onFailure('insecure');
    if (hidden) return;
    const use = new AbortController();
    void runCamera(video.current!, {onRead, onAsking, onFailure}, use.signal);
    return () => use.abort();
  }, [hidden]);

  return (
    <video ref={video} aria-hidden autoPlay muted playsInline style={FILLING} />
  );
}
