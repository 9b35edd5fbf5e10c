/** Why signing in or a change of staff is turned down, and what each refusal tells. */
export interface SignInRefusals {
  wrong_code: Record<never, never>;
  sign_up_closed: Record<never, never>;
  last_owner: Record<never, never>;
  /** The whole server has sent as many text messages as it may in a day. */
  sms_used_up: {retryAfter: number};
  /** The mail server or SMS endpoint refused, failed or was too slow. */
  code_not_sent: Record<never, never>;
}
