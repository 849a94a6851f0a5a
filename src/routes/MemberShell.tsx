import { useChat } from '../modules/chat';
import { SetupStrip } from '../modules/goLive';
import { useLiveLink } from '../modules/live';
import {
  OrderQuestions,
  OrderStrips,
  useOrderAnnouncements,
  useOrderPolling,
} from '../modules/orders';
import { useFreshSession } from '../modules/session';

// All that runs or shows on every screen of a store. Both start anew when the store is switched.

/** The modules' background work: one hook each. */
export function Workers() {
  useFreshSession();
  useOrderPolling();
  useOrderAnnouncements();
  useLiveLink();
  useChat();

  return null;
}

/** What shows above every screen: banners and the arrival strip. `screen` is the one in front. */
export function Strips({ screen }: { screen: string | undefined }) {
  return (
    <>
      <SetupStrip screen={screen} />
      {screen && screen !== 'Orders' && <OrderStrips inset />}
      <OrderQuestions />
    </>
  );
}
