import { execFileSync, spawn } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';

/** Unpacks `npm pack` outside the checkout, where it can load only its declared dependencies. */
export function installPackage() {
  const folder = mkdtempSync(join(tmpdir(), 'drive-thru-package-'));
  const home = join(folder, 'package');
  const packed = execFileSync('npm', ['pack', '--silent', '--pack-destination', folder]);
  execFileSync('tar', ['-xzf', String(packed).trim()], { cwd: folder });
  const manifest = JSON.parse(readFileSync(join(home, 'package.json'), 'utf8'));
  for (const name of Object.keys(manifest.dependencies)) {
    const link = join(home, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(resolve('node_modules', name), link);
  }

  const children = [];

  /** Starts the command with no settings but `env`. */
  function start(args, env = {}) {
    const command = join(home, manifest.bin['drive-thru']);
    const child = spawn(process.execPath, [command, ...args], { cwd: folder, env });
    children.push(child);
    const output = { stdout: '', stderr: '' };
    child.stdout.on('data', (chunk) => (output.stdout += chunk));
    child.stderr.on('data', (chunk) => (output.stderr += chunk));
    const ended = once(child, 'close').then(([code]) => ({ code, ...output }));

    async function printed(text) {
      while (!output.stdout.includes(text)) {
        const next = await Promise.race([once(child.stdout, 'data'), ended]);
        if ('code' in next) throw new Error(`It ended before "${text}":\n${next.stderr}`);
      }
    }
    return { ended, printed, signal: (name) => child.kill(name) };
  }

  function remove() {
    for (const child of children) child.kill('SIGKILL');
    rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
  }

  return { home, manifest, start, run: (args, env) => start(args, env).ended, remove };
}

/** Every setting that `serve` requires, with dummy credentials and providers at `providersUrl`. */
export const productionEnv = (databaseUrl, port, providersUrl) => ({
  DATABASE_URL: databaseUrl,
  PORT: String(port),
  PUBLIC_URL: `http://127.0.0.1:${port}`,
  PAYOUT_COUNTRIES: 'US,CA',
  FEE_PERCENT: '2.9',
  FEE_FIXED_CENTS: '30',
  COGNITO_USER_POOL_ID: 'us-east-1_Dummy',
  COGNITO_CLIENT_ID: 'dummy-client',
  COGNITO_DOMAIN: 'sign-in.example.com',
  TENCENT_API_URL: providersUrl,
  TENCENT_SDK_APP_ID: '1400000001',
  TENCENT_SECRET_KEY: 'dummy-secret',
  TENCENT_WEBHOOK_TOKEN: 'dummy-secret',
  FCM_API_URL: providersUrl,
  FCM_TOKEN_URL: `${providersUrl}/oauth2/google/token`,
  FCM_PROJECT_ID: 'dummy',
  FCM_CLIENT_EMAIL: 'push@example.com',
  FCM_PRIVATE_KEY: generateKeyPairSync('rsa', { modulusLength: 2048 })
    .privateKey.export({ type: 'pkcs8', format: 'pem' })
    .replaceAll('\n', '\\n'),
  FCM_WEB_API_KEY: 'dummy',
  FCM_WEB_APP_ID: 'dummy',
  FCM_SENDER_ID: '1',
  FCM_VAPID_KEY: 'dummy',
  STRIPE_API_URL: providersUrl,
  STRIPE_SECRET_KEY: 'sk_test_dummy-secret',
  STRIPE_WEBHOOK_SECRET: 'whsec_dummy-secret',
  TWILIO_AUTH_TOKEN: 'dummy-secret',
  TWILIO_RELAY_NUMBER: '+15005550006',
  SMTP_URL: providersUrl.replace('http:', 'smtp:'),
  MAIL_FROM: 'hello@example.com',
  ORDERING_WEBHOOK_URL: `${providersUrl}/webhooks`,
  ORDERING_WEBHOOK_SECRET: `whsec_${btoa('dummy-secret-0123456789-0123456789')}`,
});
