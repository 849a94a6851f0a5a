import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { Screen } from '../components';
import { CallButton } from '../modules/call';
import { Thread } from '../modules/chat';
import { useOrder } from '../modules/orders';

export function ChatScreen({ route }: StaticScreenProps<ReactNavigation.RootParamList['Chat']>) {
  const { orderId } = route.params;
  const navigation = useNavigation();
  const { order } = useOrder(orderId);
  const car = order && `${order.car.colour} ${order.car.make}`.trim();
  return (
    <Screen
      title={order ? `${order.code} ${order.customerName}` : 'Chat'}
      subtitle={[car, order?.car.plate].filter(Boolean).join(' · ')}
      onBack={navigation.goBack}
      actions={order && <CallButton order={order} variant="pill" />}
      scroll={false}
    >
      <Thread orderId={orderId} />
    </Screen>
  );
}
