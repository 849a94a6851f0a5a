import { AppState } from 'react-native';
import { onlineChanged } from '../api';
import { startListening } from '../state';

/** Calls back whenever something may have been missed: the app resumes, or our server is back. */
export function onResumeOrReconnect(catchUp: () => void): () => void {
  const resume = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
  const stopListening = startListening({
    actionCreator: onlineChanged,
    effect: ({ payload: online }) => (online ? catchUp() : undefined),
  });
  return () => {
    resume.remove();
    stopListening();
  };
}
