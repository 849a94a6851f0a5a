import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components';

export function AlarmTestRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="bell-ring-outline"
      title="Test the alarm"
      subtitle="See which devices ring, and when each was last seen"
      onPress={() => navigation.navigate('AlarmTest')}
    />
  );
}
