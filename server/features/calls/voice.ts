import { CALL_CODE_DIGITS } from '../../../domain/call';
import { maskPhones } from '../../../domain/privacy';
import { Refusal } from '../../../domain/refusal';
import type { Context } from '../../context';
import { refuseUnstorable, route } from '../../http';
import { newVoiceResponse, readTwilioForm, type VoiceResponse } from '../../providers/twilio';
import { redeemCode } from './codes';

const PATH = '/v1/webhooks/twilio';
const RING_SEC = 25;
const LONGEST_CALL_SEC = 600;

interface Step {
  ctx: Context;
  form: Record<string, string>;
  params: Record<string, string>;
  voice: VoiceResponse;
}

const urlOf = (ctx: Context, step: string) => `${ctx.settings.publicUrl}${PATH}/${step}`;

/** One step of a call: Twilio posts a signed form, and is answered with TwiML. */
function voiceRoute(step: string, summary: string, respond: (step: Step) => unknown) {
  return route({
    method: 'POST',
    url: `${PATH}/${step}`,
    summary,
    access: 'provider',
    async handle({ ctx, request, reply, params, bytes }): Promise<string> {
      const signature = request.headers['x-twilio-signature'];
      const form = await readTwilioForm(ctx, request.url, signature, bytes);
      if (!form) throw new Refusal('unauthorized', 'The signature is not valid', 401);
      refuseUnstorable(form, '');
      const voice = await newVoiceResponse();
      await respond({ ctx, form, params, voice });
      reply.type('text/xml');
      return voice.toString();
    },
  });
}

function askForCode({ ctx, voice }: Step, prompt: string) {
  const action = urlOf(ctx, 'voice');
  voice.gather({ numDigits: CALL_CODE_DIGITS, timeout: 10, action }).say(prompt);
  voice.say('If you are a customer, please message the store from your order. Goodbye.');
}

async function answer(step: Step) {
  const { ctx, form, voice } = step;
  const { Digits: code, From: from = 'anonymous', CallSid: callSid = '' } = form;
  if (!code) return askForCode(step, 'Enter the call code shown in the app.');

  const outcome = await redeemCode(ctx, { from, callSid, code });
  if (outcome === 'blocked') return voice.say('Too many wrong codes. Try again later. Goodbye.');
  if (outcome === 'wrong') return askForCode(step, 'That code is wrong or has expired. Try again.');
  voice
    .dial({
      // Without this, Twilio shows the customer the caller's own number.
      callerId: ctx.settings.twilio.relayNumber,
      // Our own ringing until the customer accepts, so that the caller never hears a carrier or a
      // voicemail read the number out.
      answerOnBridge: true,
      ringTone: 'us',
      timeout: RING_SEC,
      timeLimit: LONGEST_CALL_SEC,
      action: urlOf(ctx, 'ended'),
    })
    .number({ url: urlOf(ctx, `announce/${outcome.orderId}`) }, outcome.number);
}

async function announce({ ctx, params, voice }: Step) {
  const store = await ctx.db
    .selectFrom('orders')
    .innerJoin('stores', 'stores.id', 'storeId')
    .select('name')
    .where('orders.id', '=', params.orderId ?? null)
    .executeTakeFirst();
  const name = maskPhones(store?.name ?? 'The store');
  voice
    .gather({ numDigits: 1, timeout: 10, action: urlOf(ctx, 'accepted') })
    .say(`${name} is calling about your order. Press 1 to talk.`);
  voice.hangup();
}

export const voiceRoutes = [
  voiceRoute('voice', 'Answers the relay number, takes a code and rings the customer', answer),
  voiceRoute('announce/:orderId', 'Tells the customer who is calling', announce),
  voiceRoute('accepted', 'Joins the two sides, by answering with nothing more to do', () => {}),
  voiceRoute('ended', 'Tells the caller if the customer did not pick up', ({ form, voice }) => {
    if (form.DialBridged !== 'true') voice.say('The customer did not answer. Try the chat.');
    voice.hangup();
  }),
];
