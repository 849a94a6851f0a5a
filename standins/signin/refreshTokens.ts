import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { nowSec, type SignIn } from './tokens';

const LIFE_SEC = 30 * 24 * 3600;

/** The refresh tokens in use, kept in `folder` so that a restart signs nobody out. */
export function openRefreshTokens(folder: string) {
  const file = join(folder, 'refresh-tokens.json');
  const signIns = new Map<string, SignIn>(
    existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : [],
  );

  function save() {
    writeFileSync(`${file}.new`, JSON.stringify([...signIns]), { mode: 0o600 });
    renameSync(`${file}.new`, file);
  }

  return {
    issue(signIn: SignIn) {
      const token = randomBytes(48).toString('base64url');
      signIns.set(token, signIn);
      save();
      return token;
    },
    find(token: string) {
      const signIn = signIns.get(token);
      return signIn && nowSec() < signIn.authTime + LIFE_SEC ? signIn : undefined;
    },
    revokeAllOf(sub: string) {
      for (const [token, signIn] of signIns) if (signIn.sub === sub) signIns.delete(token);
      save();
    },
    revoke(token: string) {
      if (signIns.delete(token)) save();
    },
  };
}

export type RefreshTokens = ReturnType<typeof openRefreshTokens>;
