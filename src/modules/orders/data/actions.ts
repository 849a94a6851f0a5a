import type { Order } from '../../../../domain/order';
import type { Action } from '../../../../domain/transitions';
import { toast } from '../../../components';
import { request } from '../../api';
import { showFailure } from '../../feedback';
import type { AppThunk } from '../../state';
import { actionEnded, actionSent, arrivalSeen, asked, selectCounter } from './counter';
import { fetchOrder } from './fetching';
import { selectLookAlikes } from './plan';
import { ordersReceived } from './reducer';

export type StaffAction = Exclude<Action, 'expire' | 'withdraw'> | 'arrived';

/** Changes an order on the server, and only then here. It rejects with a `Failure`. */
export const changeOrder =
  (
    orderId: string,
    path: string,
    call: { method?: 'PUT' | 'DELETE'; body?: object } = {},
  ): AppThunk<Promise<Order>> =>
  async (dispatch) => {
    dispatch(actionSent({ orderId, action: path }));
    try {
      const url = `/v1/orders/${orderId}/${path}`;
      const order = await request<Order>({ url, method: 'POST', ...call });
      dispatch(ordersReceived([order]));
      if (order.arrivedAt) dispatch(arrivalSeen(orderId));
      return order;
    } catch (error) {
      // Someone else was first, or only the reply was lost: either way what we show is stale.
      dispatch(fetchOrder(orderId)).catch(() => {});
      throw error;
    } finally {
      dispatch(actionEnded(orderId));
    }
  };

const UNDOABLE: Partial<Record<StaffAction, { said: string; undo: StaffAction }>> = {
  start: { said: 'started', undo: 'undo-start' },
  ready: { said: 'is ready', undo: 'undo-ready' },
};

/** Sends an action that needs no more asking, and says how it went. */
export const sendAction =
  (orderId: string, action: StaffAction): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (selectCounter(getState()).sending[orderId]) return;
    try {
      const { code } = await dispatch(changeOrder(orderId, action));
      const undoable = UNDOABLE[action];
      if (!undoable) return;
      const onPress = () => void dispatch(sendAction(orderId, undoable.undo));
      toast(`${code} ${undoable.said}`, { action: { label: 'Undo', onPress } });
    } catch (error) {
      showFailure(error);
    }
  };

/** What a button does: it asks for a reason or a plate where one is needed, and otherwise acts. */
export const beginAction =
  (orderId: string, action: StaffAction): AppThunk =>
  (dispatch, getState) => {
    const asks =
      action === 'decline' ||
      action === 'cancel' ||
      (action === 'hand-over' && selectLookAlikes(getState(), orderId).length > 0);
    if (asks) dispatch(asked({ action, orderId }));
    else void dispatch(sendAction(orderId, action));
  };
