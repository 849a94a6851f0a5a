import validator from 'validator';
import type { CallResult } from './call';

const { escape } = validator;

const STYLE = `
  :root { color-scheme: light dark; }
  body { max-width: 480px; margin: 0 auto; padding: 24px 16px; font: 16px/1.45 Inter, system-ui, sans-serif;
    background: light-dark(#F5F4F0, #0F1115); color: light-dark(#14161A, #F3F4F6); }
  h1 { margin: 0; font-size: 28px; letter-spacing: -0.02em; }
  h2 { margin: 0; font-size: 18px; }
  form, section { display: grid; gap: 12px; margin-top: 12px; padding: 16px; border-radius: 16px;
    background: light-dark(#FFFFFF, #1B1E24); }
  section p { margin: 0; }
  label { display: grid; gap: 4px; font-weight: 600; }
  input, select, button { min-height: 48px; padding: 0 12px; border: 1px solid GrayText; border-radius: 12px; font: inherit; }
  button { border: 0; font-weight: 700; background: light-dark(#14161A, #F3F4F6); color: light-dark(#FFFFFF, #14161A); }`;

const quotes = (heard: string[]) => heard.map((line) => `<p>“${escape(line)}”</p>`).join('');

const transcript = ({ heard, customer, connected }: CallResult) => `
  <section><h2>${connected ? 'Connected' : 'Not connected'}. You heard</h2>${quotes(heard)}</section>
  ${customer ? `<section><h2>The customer saw ${escape(customer.sees)}</h2>${quotes(customer.heard)}</section>` : ''}`;

export const phonePage = (relayNumber: string, result?: CallResult) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Local phone</title>
<style>${STYLE}</style>
<main>
  <h1>Local phone</h1>
  <p>Tap Call on an order, and enter its code here. No real call is made.</p>
  <form method="post">
    <label>Call code <input name="code" inputmode="numeric" autocomplete="off" required></label>
    <label>Who picks up <select name="answer">
      <option value="person">The customer</option>
      <option value="voicemail">Their voicemail</option>
      <option value="nobody">Nobody</option>
    </select></label>
    <button>Call ${escape(relayNumber)}</button>
  </form>
  ${result ? transcript(result) : ''}
</main>
</html>`;
