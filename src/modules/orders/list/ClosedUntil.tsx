import { isOpen, nextOpening, wallClock } from '../../../../domain/storeTime';
import { MINUTE } from '../../../../domain/time';
import { Badge } from '../../../components';
import { useCurrentStore } from '../../session';
import { useLive } from '../data/useLive';
import { storeTime } from '../words';

/** Outside its hours a store takes no orders, though its switch says Open. */
export function ClosedUntil() {
  const store = useCurrentStore();
  const now = useLive((time) => time - (time % MINUTE));
  if (isOpen(store, wallClock(store.timezone, now))) return null;
  const opens = nextOpening(store, now);
  const label = opens
    ? `Closed until ${storeTime(store.timezone, new Date(opens).toISOString(), now)}`
    : 'Closed: no opening hours ahead';
  return <Badge tone="warning" icon="weather-night" label={label} />;
}
