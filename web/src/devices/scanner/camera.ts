import type {
  CameraFailure,
  CameraProps,
} from '@stockslip/app/src/devices/scanner';
import {loadDecoder} from './decoder';

const MS_BETWEEN_READS = 100;
/** A camera that is allowed starts sooner than this. */
const ASKING_AFTER_MS = 1000;

const BACK_CAMERA = {facingMode: 'environment', width: 1280, height: 720};

const FAILURES: Record<string, CameraFailure> = {
  NotAllowedError: 'refused',
  SecurityError: 'refused',
  NotFoundError: 'missing',
};

/** The part of the picture that shows, so that a label outside the viewfinder is never sold. */
function visibleFrame(video: HTMLVideoElement, pen: CanvasRenderingContext2D) {
  const {videoWidth, videoHeight, clientWidth, clientHeight} = video;
  const zoom = Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
  const width = Math.round(clientWidth / zoom);
  const height = Math.round(clientHeight / zoom);
  if (!width || !height) return undefined;

  Object.assign(pen.canvas, {width, height});
  pen.drawImage(
    video,
    Math.round((width - videoWidth) / 2),
    Math.round((height - videoHeight) / 2),
  );
  return pen.getImageData(0, 0, width, height);
}

async function readFrames(
  video: HTMLVideoElement,
  onRead: CameraProps['onRead'],
  signal: AbortSignal,
) {
  const decode = await loadDecoder();
  const pen = document
    .createElement('canvas')
    .getContext('2d', {willReadFrequently: true})!;

  // The app takes a pause in the reads for the next item. So the last code is
  // repeated, however slow the decoder is, until two frames in a row lack it.
  let latest: string | undefined;
  let inView: string | undefined;
  const report = () => inView && !signal.aborted && onRead(inView);
  const repeats = setInterval(report, MS_BETWEEN_READS);
  try {
    while (!signal.aborted) {
      const frame = visibleFrame(video, pen);
      const code = frame && (await decode(frame));
      inView = code ?? latest;
      latest = code;
      report();
      await new Promise(resolve => setTimeout(resolve, MS_BETWEEN_READS));
    }
  } finally {
    clearInterval(repeats);
  }
}

/** Shows the camera in a video element and reads codes from it. The signal releases the camera. */
export async function runCamera(
  video: HTMLVideoElement,
  {onRead, onAsking, onFailure}: CameraProps,
  signal: AbortSignal,
) {
  const fail = (failure: CameraFailure) => {
    if (!signal.aborted) onFailure(failure);
  };

  const asking = setTimeout(() => onAsking(true), ASKING_AFTER_MS);
  const stream = await navigator.mediaDevices
    .getUserMedia({video: BACK_CAMERA})
    .catch(({name}: DOMException) => fail(FAILURES[name] ?? 'busy'));
  clearTimeout(asking);
  onAsking(false);
  if (!stream) return;

  const tracks = stream.getTracks();
  const release = () => tracks.forEach(track => track.stop());
  if (signal.aborted) return release();
  signal.addEventListener('abort', release);
  for (const track of tracks) track.onended = () => fail('busy');

  video.srcObject = stream;
  await readFrames(video, onRead, signal).catch(() => fail('noDecoder'));
}
