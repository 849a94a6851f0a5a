import { badInput, Refusal } from '../../../domain/refusal';
import {
  bankDetailsSchema,
  bankDetailsSchemaFor,
  identityCheckSchema,
} from '../../../domain/schemas/bank';
import type { Context } from '../../context';
import { readBody, route } from '../../http';
import { createOnboardingLink, StripeFailure } from '../../providers/stripe';
import { readStore } from '../stores';
import { readAccount, readAccountRow } from './account';
import { saveAccount } from './save';

const FIELDS: Record<string, string> = {
  'bank_account[account_holder_name]': 'holder',
  'bank_account[account_number]': 'accountNumber',
  'bank_account[routing_number]': 'routingCode',
  external_account: 'accountNumber',
};

/** Puts what Stripe said in our own words. */
function refuse(ctx: Context, error: unknown): never {
  if (!(error instanceof StripeFailure)) throw error;
  const field = error.refused && FIELDS[error.param ?? ''];
  if (field) throw badInput({ [field]: 'The bank does not accept this. Check it' });
  ctx.log.warn({ reason: error.message }, 'A bank request failed');
  throw error.refused
    ? new Refusal('bank_refused', "We cannot pay out in the store's country and currency")
    : new Refusal('bank_unreachable', "Can't reach the payment service. Try again", 503);
}

export const bankRoutes = [
  route({
    method: 'GET',
    url: '/v1/stores/:storeId/bank-account',
    summary: 'The bank account and the state of the identity check, or 204 if there is none',
    access: 'money.manage',
    handle: ({ ctx, params }) => readAccount(ctx.db, params.storeId),
  }),
  route({
    method: 'PUT',
    url: '/v1/stores/:storeId/bank-account',
    summary: 'Sets the bank account. Replacing one needs a sign-in under five minutes old',
    access: 'money.manage',
    body: bankDetailsSchema,
    async handle({ ctx, caller, params, body, bytes }) {
      const store = await readStore(ctx.db, params.storeId);
      readBody(bankDetailsSchemaFor(store.country), bytes);
      return saveAccount(ctx, store, caller, body).catch((error: unknown) => refuse(ctx, error));
    },
  }),
  route({
    method: 'POST',
    url: '/v1/stores/:storeId/identity-check',
    summary: "A link, good for one visit, to Stripe's pages that check who the owner is",
    access: 'money.manage',
    body: identityCheckSchema,
    async handle({ ctx, params, body }) {
      const account = await readAccountRow(ctx.db, params.storeId);
      if (!account) throw new Refusal('needs_bank', 'Add a bank account first');
      const path = body.returnTo === 'phone' ? '/v1/identity-check/return' : '/payouts';
      const link = createOnboardingLink(ctx, account.accountRef, ctx.settings.publicUrl + path);
      return { url: await link.catch((error: unknown) => refuse(ctx, error)) };
    },
  }),
  route({
    method: 'GET',
    url: '/v1/identity-check/return',
    summary: 'Leads back to the phone app, since Stripe returns only to web addresses',
    access: 'public',
    status: 302,
    handle({ reply }) {
      reply.header('location', 'drivethru://payouts');
      return 'You can go back to the app now.';
    },
  }),
];
