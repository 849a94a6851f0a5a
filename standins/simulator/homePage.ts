import { html, type Html } from './html';
import type { Listing } from './shopfront';

const SKIPS = { '5 minutes': 300, 'An hour': 3600, 'A day': 86_400, 'A week': 604_800 };

const storeCard = (store: Listing) =>
  html`<a
    class="card row"
    href="/customer/stores/${store.id}?${new URLSearchParams({ name: store.name }).toString()}"
  >
    <span class="grow">
      <h2>${store.name}</h2>
      <small>${[store.address, ...store.tags].filter(Boolean).join(' · ')}</small>
    </span>
    <span class="state ${store.open ? 'open' : 'closed'}">${store.open ? 'Open' : 'Closed'}</span>
  </a>`;

export const homePage = (stores: Listing[], query: string, orders: Html) =>
  html`<section class="stack">
      <form class="row" role="search">
        <input
          class="grow"
          name="q"
          value="${query}"
          aria-label="Store or food"
          placeholder="Store or food"
        />
        <button>Search</button>
      </form>
      ${stores.length > 0 ? stores.map(storeCard) : html`<p class="quiet">No live store matches.</p>`}
      <h3>Skip ahead, to see an order expire or a week paid</h3>
      <form id="skip" class="row" hx-post="/customer/skip" hx-target="next p">
        ${Object.entries(SKIPS).map(
          ([label, seconds]) => html`<button name="seconds" value="${seconds}">${label}</button>`,
        )}
      </form>
      <p class="quiet" role="status"></p>
      <h3>Be the bank</h3>
      <div
        id="bank"
        class="stack"
        hx-get="/bank/desk"
        hx-trigger="load, htmx:afterRequest from:#skip"
      ></div>
    </section>
    <section class="stack">
      <h2>Your orders</h2>
      ${orders}
    </section>`;
