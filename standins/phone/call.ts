import { createHmac, randomBytes } from 'node:crypto';
import { XMLParser } from 'fast-xml-parser';
import type { Settings } from '../../server/settings';

/** Where the set-up guide tells the operator to point the relay number. */
const VOICE_PATH = '/v1/webhooks/twilio/voice';
const WEBHOOK_TIMEOUT_MS = 15_000;

export interface CallRequest {
  from?: string;
  /** What the caller keys in, one entry a prompt. */
  digits?: string[];
  /** Who picks up at the other end. A person presses 1 when asked to. */
  answer?: 'person' | 'voicemail' | 'nobody';
}

interface Verb {
  name: string;
  attributes: Record<string, string>;
  text: string;
  nested: Verb[];
}

/** One side of a call. */
interface Leg {
  fields: Record<string, string>;
  keys: string[];
  heard: string[];
}

const xml = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  ignoreDeclaration: true,
  attributeNamePrefix: '',
  parseTagValue: false,
  htmlEntities: true,
});

function verbOf({ ':@': attributes = {}, ...node }: Record<string, unknown>): Verb {
  const [name = '', content] = Object.entries(node)[0] ?? [];
  const nested = Array.isArray(content) ? content.map(verbOf) : [];
  const text = typeof content === 'string' ? content : nested.map((verb) => verb.text).join(' ');
  return { name, attributes: attributes as Verb['attributes'], text, nested };
}

export function signAsTwilio(authToken: string, url: string, form: Record<string, string>) {
  const fields = Object.keys(form)
    .sort()
    .map((name) => name + form[name]);
  return createHmac('sha1', authToken)
    .update(url + fields.join(''))
    .digest('base64');
}

const newLeg = (From: string, To: string, keys: string[]): Leg => ({
  fields: { CallSid: `CA${randomBytes(16).toString('hex')}`, From, To },
  keys,
  heard: [],
});

/** Plays a call to the relay number through the server's TwiML, as Twilio would. */
export async function placeCall({ publicUrl, twilio }: Settings, request: CallRequest) {
  const { from = 'anonymous', digits = [], answer = 'person' } = request;
  const caller = newLeg(from, twilio.relayNumber, [...digits]);
  const result = {
    heard: caller.heard,
    customer: null as { number: string; sees: string; heard: string[] } | null,
    connected: false,
  };

  async function fetchVerbs(url: string, form: Record<string, string>): Promise<Verb[]> {
    if (!url.startsWith(`${publicUrl}/`)) throw new Error('The stand-in calls only the server');
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'x-twilio-signature': signAsTwilio(twilio.authToken, url, form) },
      body: new URLSearchParams(form),
      signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
    });
    const isTwiml = response.ok && response.headers.get('content-type')?.includes('xml');
    if (!isTwiml) throw new Error(`An application error has occurred (${response.status})`);
    return verbOf(xml.parse(await response.text())[0]).nested;
  }

  async function ring({ attributes, nested: [target], text: number }: Verb) {
    if (!/^\+\d{8,15}$/.test(number)) throw new Error('13223: the number is not in E.164');
    const sees = attributes.callerId ?? from;
    const leg = newLeg(sees, number, answer === 'person' ? ['1'] : []);
    result.customer = { number, sees, heard: leg.heard };
    const screening = target?.attributes.url;
    result.connected = answer !== 'nobody' && (!screening || (await play(leg, screening)));
    if (result.connected && answer === 'voicemail') caller.heard.push(`${number} is not available`);
    const DialCallStatus = answer === 'nobody' ? 'no-answer' : 'completed';
    return { DialCallStatus, DialBridged: String(result.connected) };
  }

  /** False if the TwiML hung up. */
  async function play(leg: Leg, url: string, extra = {}): Promise<boolean> {
    for (const verb of await fetchVerbs(url, { ...leg.fields, ...extra })) {
      const { action, numDigits } = verb.attributes;
      if (verb.name === 'Hangup') return false;
      if (verb.name === 'Dial') {
        const outcome = await ring(verb);
        if (action) return play(leg, action, outcome);
        continue;
      }
      leg.heard.push(verb.text);
      const keys = verb.name === 'Gather' && leg.keys.shift();
      if (keys) return play(leg, action ?? url, { Digits: keys.slice(0, Number(numDigits ?? 99)) });
    }
    return true;
  }

  await play(caller, publicUrl + VOICE_PATH);
  return result;
}

export type CallResult = Awaited<ReturnType<typeof placeCall>>;
