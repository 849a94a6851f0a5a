import { AlertBanners, useAlerts } from '../modules/alerts';
import { useChat } from '../modules/chat';
import { ConnectionBanner, useConnection } from '../modules/connection';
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
  useConnection();
  useAlerts();

  return null;
}

/** What shows above every screen: banners and the arrival strip. `screen` is the one in front. */
export function Strips({ screen }: { screen: string | undefined }) {
  return (
    <>
      <ConnectionBanner />
      <AlertBanners onOrders={screen === 'Orders'} />
      <SetupStrip screen={screen} />
      {screen && screen !== 'Orders' && <OrderStrips inset />}
      <OrderQuestions />
    </>
  );
}
