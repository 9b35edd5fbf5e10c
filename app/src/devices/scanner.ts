import type {ComponentType} from 'react';

export interface ReaderProps {
  onRead(code: string): void;
}

export type CameraFailure =
  | 'refused'
  | 'missing'
  /** Another program has it, or it was unplugged. */
  | 'busy'
  /** Browsers give no camera to a page on plain HTTP. */
  | 'insecure'
  | 'noDecoder';

/** A browser asks for its camera, and finds what is wrong with it, only on opening it. */
export interface CameraProps extends ReaderProps {
  onAsking(asking: boolean): void;
  onFailure(failure: CameraFailure): void;
}

export type ScanOutcome = 'accepted' | 'refused';

export interface Scanner {
  /**
   * Fills its parent, and several times a second reads one of the codes that
   * can be seen there. Mount it only once the `camera` permission is granted.
   */
  CameraView: ComponentType<CameraProps>;
  /** Draws nothing, and reads what a handheld scanner types outside any field. */
  KeyReader: ComponentType<ReaderProps>;
  /** Tells how a scan went to someone who is looking at the goods, not the screen. */
  feedback(outcome: ScanOutcome): void;
}
