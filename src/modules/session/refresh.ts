import type { Session } from '../../../domain/people';
import type { Store } from '../../../domain/store';
import { request } from '../api';
import { startListening, store } from '../state';
import {
  selectAccount,
  selectMemberships,
  sessionReceived,
  storeChanged,
  storeReceived,
} from './account';
import { endSession } from './signOut';

const fetchStore = (id: string) => request<Store>({ url: `/v1/stores/${id}` });

/** Fetches the person and their stores. The server redeems their invites as it answers. */
export async function refreshSession() {
  const before = selectMemberships(store.getState());
  const session = await request<Session>({ method: 'POST', url: '/v1/session' });
  const ids = session.memberships.map(({ storeId }) => storeId);

  const lost = before.find(({ storeId }) => !ids.includes(storeId));
  if (lost) {
    const name = selectAccount(store.getState()).stores[lost.storeId]?.name ?? 'this store';
    return endSession(`You no longer have access to ${name}.`);
  }
  const stores = await Promise.all(ids.map(fetchStore));
  // A store made meanwhile is missing from this answer, and would be dropped by it.
  if (selectMemberships(store.getState()).length > Math.max(before.length, ids.length)) return;
  store.dispatch(sessionReceived({ ...session, stores }));
}

startListening({
  actionCreator: storeChanged,
  async effect({ payload: { storeId, version = Infinity } }, { dispatch, getState }) {
    const held = selectAccount(getState()).stores[storeId];
    if (!held || held.version >= version) return;
    // The next poll makes up for a fetch that fails.
    const fresh = await fetchStore(storeId).catch(() => undefined);
    if (fresh) dispatch(storeReceived(fresh));
  },
});
