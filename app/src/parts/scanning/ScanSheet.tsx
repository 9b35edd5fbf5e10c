import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../components/overlays/Sheet';
import {CameraPanel} from './CameraPanel';
import {HandheldScanner} from './HandheldScanner';
import {ACCEPTED, type ScanReply} from './scanReply';
import type {ViewfinderProps} from './Viewfinder';

interface Props extends Pick<ViewfinderProps, 'shape'> {
  visible: boolean;
  title?: string;
  onClose: () => void;
  /** The sheet closes after the first code, unless the reply refuses it. */
  onScan: (code: string) => ScanReply | void | Promise<ScanReply | void>;
}

export function ScanSheet({
  visible,
  title,
  shape = 'barcode',
  onClose,
  onScan,
}: Props) {
  const {t} = useTranslation();

  // A neighbouring label can be read before the sheet has gone.
  const done = useRef(false);
  useEffect(() => {
    if (visible) done.current = false;
  }, [visible]);

  async function scanOnce(code: string) {
    if (done.current) return ACCEPTED;
    const reply = (await onScan(code)) ?? ACCEPTED;
    if (reply.outcome === 'accepted') {
      done.current = true;
      onClose();
    }
    return reply;
  }

  return (
    <Sheet
      visible={visible}
      title={title ?? t(`scanning.${shape}.title`)}
      onClose={onClose}
    >
      <CameraPanel
        shape={shape}
        onScan={scanOnce}
        hint={t(`scanning.${shape}.hint`)}
      />
      <HandheldScanner onScan={scanOnce} />
    </Sheet>
  );
}
