import {APP_PATH} from '@stockslip/core/api/browser';

export interface Invite {
  server: string;
  inviteCode: string;
}

const LINK = new RegExp(`^(https?://\\S+)${APP_PATH}#invite=([\\w-]+)$`);
/** As a phone with 1.2.0 or earlier shows it. */
const FORMER_LINK = /^stockslip:invite\/([\w-]+)@(\S+)$/;

/**
 * Opens the app in a browser, and is what an invite's QR code holds. The code
 * stands after the #, which a browser sends to no server or proxy.
 */
export const writeInviteLink = ({server, inviteCode}: Invite) =>
  `${server}${APP_PATH}#invite=${inviteCode}`;

export function readInviteLink(text: string): Invite | undefined {
  const link = text.replace(FORMER_LINK, (_, inviteCode, server) =>
    writeInviteLink({server, inviteCode}),
  );
  const [, server, inviteCode] = LINK.exec(link) ?? [];
  return inviteCode && server ? {server, inviteCode} : undefined;
}
