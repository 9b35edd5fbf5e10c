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
