import {expose} from 'comlink';
import {prepareZXingModule} from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import {readCode} from './readCode';

const decoder = {
  async load() {
    // Left to itself, the library would fetch this file from a public host.
    await prepareZXingModule({
      overrides: {locateFile: () => wasmUrl},
      fireImmediately: true,
    });
  },
  readCode,
};

export type Decoder = typeof decoder;

expose(decoder);
