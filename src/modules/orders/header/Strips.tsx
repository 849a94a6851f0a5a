import { StyleSheet, View } from 'react-native';
import type { Order } from '../../../../domain/order';
import { carWaited } from '../../../../domain/orderClocks';
import { Fill, Icon, radius, Row, space, Text, touch, Touchable } from '../../../components';
import { openScreen } from '../../session';
import { useAppDispatch, useAppSelector } from '../../state';
import { timeLeft } from '../card/status';
import { arrivalSeen, selectCounter, tabChosen } from '../data/counter';
import { selectArrivedOrders, selectWaitingOrders } from '../data/selectors';
import { useLive } from '../data/useLive';
import { carName, clock, counted, dotted } from '../words';

function Timer({ order }: { order: Order }) {
  const time = useLive((now) => clock(carWaited(order, now) ?? timeLeft(order, now)));
  return <Text preset="strong">{time}</Text>;
}

function Strip({ order, title, detail }: { order: Order; title: string; detail?: string }) {
  const dispatch = useAppDispatch();
  const arrived = order.state === 'arrived';
  function show() {
    if (arrived) dispatch(arrivalSeen(order.id));
    dispatch(tabChosen(arrived ? 'active' : 'new'));
    dispatch(openScreen({ path: '/', storeId: order.storeId }));
  }
  return (
    <Touchable
      label={dotted(title, detail)}
      style={styles.share}
      testID={arrived ? 'arrival-strip' : 'new-strip'}
      onPress={show}
    >
      <Fill tone={arrived ? 'accent' : 'info'} style={styles.strip}>
        <Icon name={arrived ? 'car' : 'bell-ring'} size={22} />
        <View style={styles.words}>
          <Text preset="strong">{title}</Text>
          {detail && (
            <Text preset="caption" weight="medium" numberOfLines={1}>
              {detail}
            </Text>
          )}
        </View>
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
  const viewing = useAppSelector((state) => selectCounter(state).viewing);
  const unseen = (storeShown?: string) => (order: Order) =>
    order.storeId !== storeShown && order.id !== viewing;
  const arrived = useAppSelector(selectArrivedOrders).filter(unseen(arrivalsShown));
  const waiting = useAppSelector(selectWaitingOrders).filter(
    (order) => !order.arrivedAt && unseen(newShown)(order),
  );
  const [car] = arrived;
  const [first] = waiting;
  if (!car && !first) return null;

  const more = arrived.length > 1 && `${arrived.length - 1} more`;
  return (
    <Row wrap align="stretch" style={inset && styles.inset}>
      {car && (
        <Strip
          order={car}
          title={dotted(`${car.code} is here`, more)}
          detail={dotted(car.car.plate.toUpperCase(), carName(car.car))}
        />
      )}
      {first && <Strip order={first} title={`${counted(waiting.length, 'order')} to answer`} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingTop: space.sm },
  strip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: touch.min,
    paddingHorizontal: 14,
    paddingVertical: space.xxs,
    borderRadius: radius.lg,
  },
  share: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
  },
});
