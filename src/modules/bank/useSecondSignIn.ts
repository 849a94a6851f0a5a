import { useState } from 'react';
import { toast } from '../../components';
import { toFailure } from '../api';
import { signInAgain } from '../session';

/** Signs out and in again, and only then opens the form: nothing typed has to survive the trip. */
export function useSecondSignIn() {
  const [busy, setBusy] = useState(false);
  function onPress() {
    setBusy(true);
    signInAgain('/bank-account?step=change')
      .catch((error) => toast(toFailure(error).message, { tone: 'danger' }))
      .finally(() => setBusy(false));
  }
  return { busy, onPress };
}
