import { INVITE_CODE_LENGTH } from './invite-code';

const INVITE_URL = new RegExp(`/create-account#code=(\\w{${INVITE_CODE_LENGTH}})$`);

/** The code is in the fragment, which a browser sends to no server. `appUrl` ends with a slash. */
export function buildInviteUrl(appUrl: string, code: string): string {
  return `${appUrl}create-account#code=${code}`;
}

/** Accepts any scheme and host, and ignores a query string that a QR scanner has added. */
export function findInviteCode(url: string): string | undefined {
  return INVITE_URL.exec(url.replace(/\?[^#]*/, ''))?.[1];
}
