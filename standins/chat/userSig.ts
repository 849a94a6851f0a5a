import { createHmac } from 'node:crypto';
import { inflateSync } from 'node:zlib';
import { ChatError, refuseIf, type Chat } from './state';

function decode(userSig: string): Record<string, unknown> {
  const base64 = userSig.replaceAll('*', '+').replaceAll('-', '/').replaceAll('_', '=');
  try {
    return Object(JSON.parse(inflateSync(Buffer.from(base64, 'base64')).toString()));
  } catch {
    throw new ChatError(70003, 'UserSig is not valid');
  }
}

/** Checks a UserSig as Tencent does, and gives the moment at which it expires. */
export function checkUserSig(chat: Chat, userId: string, userSig: string): number {
  const { sdkAppId, secretKey } = chat.settings.tencent;
  const sig = decode(userSig);
  const signed = ['identifier', 'sdkappid', 'time', 'expire']
    .map((field) => `TLS.${field}:${sig[`TLS.${field}`]}\n`)
    .join('');
  const expected = createHmac('sha256', secretKey).update(signed).digest('base64');
  refuseIf(sig['TLS.sig'] !== expected, 70009, 'UserSig was made with another key');
  refuseIf(sig['TLS.identifier'] !== userId, 70013, 'UserSig is for another user');
  refuseIf(sig['TLS.sdkappid'] !== sdkAppId, 70014, 'UserSig is for another app');

  const madeAtSec = Number(sig['TLS.time']);
  const expiresAt = (madeAtSec + Number(sig['TLS.expire'])) * 1000;
  const voided = madeAtSec <= (chat.accounts.get(userId)?.kickedAtSec ?? 0);
  refuseIf(voided || expiresAt <= Date.now(), 70001, 'UserSig has expired');
  return expiresAt;
}
