import validator from 'validator';

export interface Mail {
  messageId: string;
  to: string;
  from: string;
  subject: string;
  text: string;
  at: string;
}

const { escape } = validator;

const STYLE = `
  :root { color-scheme: light dark; }
  body { max-width: 640px; margin: 0 auto; padding: 24px 16px; font: 16px/1.45 Inter, system-ui, sans-serif;
    background: light-dark(#F5F4F0, #0F1115); color: light-dark(#14161A, #F3F4F6); overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 28px; letter-spacing: -0.02em; }
  h2 { margin: 0; font-size: 18px; }
  header p, small { color: light-dark(#5B616E, #A3A9B6); }
  article { margin-top: 12px; padding: 16px; border-radius: 16px; background: light-dark(#FFFFFF, #1B1E24);
    border: 1px solid light-dark(#E0DED7, #2E323B); }
  article p { margin: 12px 0 0; white-space: pre-wrap; }`;

const card = ({ to, subject, text, at }: Mail) => `<article>
  <h2>${escape(subject)}</h2>
  <small>To ${escape(to)} · ${at.slice(0, 16).replace('T', ' ')} UTC</small>
  <p>${escape(text.trim())}</p>
</article>`;

export const mailboxPage = (mails: Mail[]) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Local mailbox</title>
<style>${STYLE}</style>
<main>
  <header><h1>Local mailbox</h1><p>All that the server has mailed since it started. None of it left this computer. Reload to see more.</p></header>
  ${mails.map(card).join('') || '<article>No mail yet. Invite someone from the Staff screen.</article>'}
</main>
</html>`;
