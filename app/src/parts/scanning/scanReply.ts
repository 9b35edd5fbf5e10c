import type {Action} from '../../components/buttons/action';
import type {ScanOutcome} from '../../devices/scanner';

export interface ScanReply {
  outcome: ScanOutcome;
  /** May be empty where the screen itself shows what happened. */
  message: string;
  /** A way out of a refusal, such as creating the product. */
  action?: Action;
}

/** For a screen that itself shows what happened. */
export const ACCEPTED: ScanReply = {outcome: 'accepted', message: ''};

export type ScanHandler = (code: string) => ScanReply | Promise<ScanReply>;
