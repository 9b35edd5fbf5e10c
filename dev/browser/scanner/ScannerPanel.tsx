import {useEffect, useState, useSyncExternalStore} from 'react';
import {lens} from './lens';
import {readQrImage} from './readQrImage';

export function ScannerPanel() {
  const {open, frames, accepted, refused} = useSyncExternalStore(
    lens.subscribe,
    lens.status,
  );
  const [code, setCode] = useState('');
  const [held, setHeld] = useState(false);
  const [imageNote, setImageNote] = useState('');

  useEffect(() => (held && code ? lens.hold(code) : undefined), [held, code]);

  async function showImage(input: HTMLInputElement) {
    const file = input.files?.[0];
    if (!file) return;
    setImageNote('Reading the image…');
    const text = await readQrImage(file);
    input.value = '';
    setImageNote(text === null ? 'No QR code was found in that image.' : '');
    if (text !== null) lens.glimpse(text);
  }

  return (
    <section className="panel" aria-label="Scanner">
      <h2>Scanner</h2>
      <p>
        {open ? 'The camera is open.' : 'Open the camera in the app to scan.'}
      </p>
      <form
        className="row"
        onSubmit={event => {
          event.preventDefault();
          lens.glimpse(code);
        }}
      >
        <input
          aria-label="Code to show"
          placeholder="Type a barcode"
          value={code}
          onChange={event => setCode(event.target.value)}
        />
        <button disabled={!open || !code}>Show to camera</button>
      </form>
      <label>
        <input
          type="checkbox"
          checked={held}
          onChange={event => setHeld(event.target.checked)}
        />
        Hold it in view
      </label>
      <label>
        QR image
        <input
          type="file"
          accept="image/*"
          disabled={!open}
          onChange={event => void showImage(event.target)}
        />
      </label>
      {imageNote && <p>{imageNote}</p>}
      <p>
        <output aria-label="Frames read">{frames} frames read</output>:{' '}
        <output aria-label="Scans felt">
          {accepted} accepted, {refused} refused
        </output>
      </p>
    </section>
  );
}
