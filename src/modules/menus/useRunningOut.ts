import { toast } from '../../components';
import { selectOpenOrders } from '../orders';
import { store } from '../state';
import { counted } from './wording';

/** Several options are the plain ones of one name, on different items. */
export type Thing = { itemId: string } | { optionIds: string[] };

/** Call the result once something is sold out: open orders that have it need seeing to. */
export function useRunningOut() {
  return (name: string, thing: Thing) => {
    const affected = selectOpenOrders(store.getState()).filter((order) =>
      order.lines.some((line) =>
        'itemId' in thing
          ? line.itemId === thing.itemId
          : line.optionIds.some((id) => thing.optionIds.includes(id)),
      ),
    );
    if (affected.length === 0) return toast(`${name} is sold out until tomorrow`);
    toast(`${name} is in ${counted(affected.length, 'open order')}`, { tone: 'warning' });
  };
}
