import type { FastifyInstance } from 'fastify';
import type { Bank } from './bank';
import { unixNow } from './records';

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Local identity check</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.4 Inter, system-ui, sans-serif; }
  main { max-width: 400px; margin: 15vh auto; padding: 0 20px; }
  button { width: 100%; min-height: 56px; margin-top: 10px; font: inherit; font-weight: 600; }
</style>
<main>
  <h1>Local identity check</h1>
  <p>This page stands in for Stripe's onboarding, which asks who owns the business.</p>
  <form method="post">
    <button name="outcome" value="verified">Pass the check</button>
    <button name="outcome" value="pending">Leave it in review</button>
  </form>
</main>
</html>`;

/** The hosted page behind an account link. A used or stale link leads straight back. */
export function onboardingRoutes(app: FastifyInstance, bank: Bank) {
  const { links, accounts } = bank.records;
  app.route<{ Params: { id: string }; Body?: { outcome?: string } }>({
    method: ['GET', 'POST'],
    url: '/bank/onboarding/:id',
    async handler({ method, params, body }, reply) {
      const link = links.get(params.id);
      const account = accounts.get(link?.account);
      if (!link || !account) return reply.callNotFound();
      if (link.expiresAt > unixNow()) {
        if (method !== 'POST') return reply.type('text/html').send(PAGE);
        links.put({ ...link, expiresAt: 0 });
        await bank.setIdentity(account, body?.outcome === 'pending' ? 'pending' : 'verified');
      }
      return reply.redirect(link.returnUrl, 303);
    },
  });
}
