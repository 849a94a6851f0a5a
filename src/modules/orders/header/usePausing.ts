import { useState } from 'react';
import type { PauseInput } from '../../../../domain/schemas/store';
import type { Store } from '../../../../domain/store';
import { request } from '../../api';
import { showFailure } from '../../feedback';
import { storeReceived, useCurrentStore } from '../../session';
import { useAppDispatch } from '../../state';

/** The store shows as paused only once the server says so: until then orders still come. */
export function usePausing() {
  const dispatch = useAppDispatch();
  const { id } = useCurrentStore();
  const [busy, setBusy] = useState(false);

  async function send(action: 'pause' | 'resume', body?: PauseInput) {
    setBusy(true);
    try {
      const url = `/v1/stores/${id}/${action}`;
      dispatch(storeReceived(await request<Store>({ url, method: 'POST', body })));
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    } finally {
      setBusy(false);
    }
  }

  return {
    busy,
    pause: (length: PauseInput = {}) => send('pause', length),
    resume: () => send('resume'),
  };
}
