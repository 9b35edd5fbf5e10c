/** Why a logo, a PDF or its mail is turned down, and what each refusal tells. */
export interface PrintoutRefusals {
  /** It is not a whole PNG or JPEG picture within the limits. */
  bad_logo: Record<never, never>;
  statement_too_long: {limit: number};
  price_list_too_long: {limit: number};
  /** There is no partner, or they have no e-mail address. */
  no_email: Record<never, never>;
  no_mail_server: Record<never, never>;
  /** The mail server refused, failed or was too slow. */
  mail_not_sent: Record<never, never>;
}
