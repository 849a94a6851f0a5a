import type { Order, OrderLine } from '../../../../domain/order';
import { confirm } from '../../../components';
import { beginAction, showFailure } from '../../orders';
import { useAppDispatch } from '../../state';
import { replaceLine, savingOf, savingText } from './lineChanges';

/** Takes a line, or part of one, off an order after asking. Without its last line it is ended. */
export function useRefundLine() {
  const dispatch = useAppDispatch();
  return async (order: Order, line: OrderLine, rest: OrderLine | null, what: string) => {
    if (!rest && order.lines.length === 1) {
      return dispatch(beginAction(order.id, order.acceptedAt ? 'cancel' : 'decline'));
    }
    const sure = await confirm({
      title: `Remove ${what} from ${order.code}?`,
      message: 'It cannot be added back, because the charge can only go down.',
      action: `Remove · ${savingText(order, savingOf(order, line, rest))}`,
      tone: 'danger',
    });
    if (sure) await dispatch(replaceLine(order, line, rest)).catch(showFailure);
  };
}
