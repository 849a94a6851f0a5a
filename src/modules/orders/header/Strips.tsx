import { StyleSheet } from 'react-native';
import type { Order } from '../../../../domain/order';
import { carWaited } from '../../../../domain/orderClocks';
import { Column, Fill, Icon, radius, space, Text, touch, Touchable } from '../../../components';
import { openScreen } from '../../session';
import { useAppDispatch, useAppSelector, type RootState } from '../../state';
import { timeLeft } from '../card/status';
import { arrivalSeen, selectCounter, tabChosen } from '../data/counter';
import { selectArrivedOrders, selectWaitingOrders } from '../data/selectors';
import { useLive } from '../data/useLive';
import { carName, clock, counted, dotted } from '../words';

function Timer({ order }: { order: Order }) {
  const time = useLive((now) => clock(carWaited(order, now) ?? timeLeft(order, now)));
  return <Text preset="strong">{time}</Text>;
}

function Strip({ order, text }: { order: Order; text: string }) {
  const dispatch = useAppDispatch();
  const arrived = order.state === 'arrived';
  function show() {
    if (arrived) dispatch(arrivalSeen(order.id));
    dispatch(tabChosen(arrived ? 'active' : 'new'));
    dispatch(openScreen({ path: '/', storeId: order.storeId }));
  }
  return (
    <Touchable label={text} testID={arrived ? 'arrival-strip' : 'new-strip'} onPress={show}>
      <Fill tone={arrived ? 'accent' : 'info'} style={styles.strip}>
        <Icon name={arrived ? 'car' : 'bell-ring'} size={22} />
        <Text preset="strong" numberOfLines={2} style={styles.text}>
          {text}
        </Text>
        <Timer order={order} />
      </Fill>
    </Touchable>
  );
}

interface Props {
  /** The store whose cars, or whose new orders, are on the screen already and need no strip. */
  arrivalsShown?: string;
  newShown?: string;
  /** For the top of the app, where nothing else keeps it off the edges. */
  inset?: boolean;
}

/** The cars at the curb and the unanswered orders that the screen in front does not show. */
export function OrderStrips({ arrivalsShown, newShown, inset }: Props) {
  const viewing = useAppSelector((state: RootState) => selectCounter(state).viewing);
  const unseen = (storeShown?: string) => (order: Order) =>
    order.storeId !== storeShown && order.id !== viewing;
  const arrived = useAppSelector(selectArrivedOrders).filter(unseen(arrivalsShown));
  const waiting = useAppSelector(selectWaitingOrders).filter(
    (order) => !order.arrivedAt && unseen(newShown)(order),
  );
  const [car] = arrived;
  const [first] = waiting;
  if (!car && !first) return null;

  const carText = ({ code, car: it }: Order) =>
    dotted(
      `${code} is here`,
      carName(it),
      it.plate.toUpperCase(),
      arrived.length > 1 && `${arrived.length - 1} more waiting`,
    );
  return (
    <Column gap="sm" style={inset && styles.inset}>
      {car && <Strip order={car} text={carText(car)} />}
      {first && <Strip order={first} text={`${counted(waiting.length, 'order')} to answer`} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingTop: space.sm },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: touch.min,
    paddingHorizontal: 14,
    paddingVertical: space.xxs,
    borderRadius: radius.lg,
  },
  text: { flex: 1 },
});
