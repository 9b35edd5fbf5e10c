export interface Invite {
  server: string;
  inviteCode: string;
}

/** What an invite's QR code holds, so that whoever scans it types nothing. */
export const writeInviteLink = ({server, inviteCode}: Invite) =>
  `stockslip:invite/${inviteCode}@${server}`;

export function readInviteLink(link: string): Invite | undefined {
  const [, inviteCode, server] =
    /^stockslip:invite\/([\w-]+)@(\S+)$/.exec(link) ?? [];
  return inviteCode && server ? {server, inviteCode} : undefined;
}
