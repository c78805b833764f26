import { useNavigation } from '@react-navigation/native';
import { useUnreadAlertCount } from '../../api/alerts.js';
import { IconButton } from '../../components/ui/IconButton.js';

export function AlertsBell() {
  const navigation = useNavigation();
  const unreadCount = useUnreadAlertCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Alertas, ${unreadCount} sin leer` : 'Alertas'}
      count={unreadCount}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
