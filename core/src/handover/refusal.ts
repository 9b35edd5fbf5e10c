import type {Draft} from '../drafts/draft';

export type HandOverProblem =
  | 'empty'
  | 'too_many_lines'
  | 'too_large'
  /** Not one of Stockslip's codes at all. */
  | 'foreign'
  | 'damaged'
  | 'newer_version'
  | 'other_company'
  | 'not_your_role'
  /** This phone has sent its own copy, which may have been posted. */
  | 'already_sent';

export class HandOverRefusal extends Error {
  override readonly name = 'HandOverRefusal';
  readonly problem: HandOverProblem;

  constructor(problem: HandOverProblem, cause?: unknown) {
    super(problem, {cause});
    this.problem = problem;
  }
}

/** Any other error is a fault, and is thrown on. */
export function problemIn(error: unknown) {
  if (error instanceof HandOverRefusal) return error.problem;
  throw error;
}

/** A draft that the server may have is neither handed over nor replaced until that is settled. */
export function refuseIfSent({sendState}: Draft) {
  if (sendState === 'unanswered' || sendState === 'conflict')
    throw new HandOverRefusal('already_sent');
}
