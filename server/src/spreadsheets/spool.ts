import {randomUUID} from 'node:crypto';
import {open, unlink} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Duplex} from 'node:stream';

const PIECE_BYTES = 64 * 1024;

/** Like a PassThrough, but what the reader has not yet taken waits on disk, so the writer never waits for it. */
export async function openSpool() {
  const path = join(tmpdir(), `stockslip-${randomUUID()}`);
  const file = await open(path, 'ax+', 0o600);
  // With no name, it is gone once closed, even if the server is killed.
  await unlink(path);

  let written = 0;
  let taken = 0;
  let isWhole = false;
  let isWanted = false;

  function feed() {
    if (!isWanted || (taken === written && !isWhole)) return;
    isWanted = false;
    if (taken === written) return void spool.push(null);
    const piece = Buffer.allocUnsafe(Math.min(PIECE_BYTES, written - taken));
    file.read(piece, 0, piece.length, taken).then(
      ({bytesRead}) => {
        taken += bytesRead;
        spool.push(piece.subarray(0, bytesRead));
      },
      error => spool.destroy(error),
    );
  }

  const spool = new Duplex({
    highWaterMark: PIECE_BYTES,
    writev(pieces, done) {
      const bytes = Buffer.concat(pieces.map(({chunk}) => chunk));
      file.appendFile(bytes).then(() => {
        written += bytes.length;
        feed();
        done();
      }, done);
    },
    final(done) {
      isWhole = true;
      feed();
      done();
    },
    read() {
      isWanted = true;
      feed();
    },
    destroy(error, done) {
      file.close().then(() => done(error), done);
    },
  });
  return spool;
}
