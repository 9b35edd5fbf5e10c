import {transfer, wrap} from 'comlink';
import type {Decoder} from './decoderWorker';

async function startDecoder() {
  const worker = new Worker(new URL('./decoderWorker.ts', import.meta.url), {
    type: 'module',
  });
  const decoder = wrap<Decoder>(worker);
  try {
    await new Promise((resolve, reject) => {
      worker.onerror = reject;
      decoder.load().then(resolve, reject);
    });
  } catch (error) {
    worker.terminate();
    started = undefined;
    throw error;
  }
  return (frame: ImageData) =>
    decoder.readCode(transfer(frame, [frame.data.buffer]));
}

let started: ReturnType<typeof startDecoder> | undefined;

/** Loads the decoder when it is first needed, or again after a failure. It runs in a worker, so that typing never waits for a frame. */
export const loadDecoder = () => (started ??= startDecoder());
