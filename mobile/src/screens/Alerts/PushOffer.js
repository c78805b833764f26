import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { Columns } from '../../components/ui/Columns.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { useRunAction } from '../../components/useRunAction.js';
import { usePushSetting } from './usePushSetting.js';

/** Explains push before the system's prompt, until the user makes a choice. */
export function PushOffer() {
  const runAction = useRunAction();
  const { permission, choice, setIsEnabled } = usePushSetting();
  if (permission !== 'requestable' || choice !== undefined) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="notifications-outline"
        title="Entérate sin abrir Lindero"
        subtitle="Un resumen por la mañana y las aprobaciones al momento."
      />
      <Columns>
        <Button
          title="Ahora no"
          tone="neutral"
          size="small"
          onPress={() => runAction(() => setIsEnabled(false))}
        />
        <Button
          title="Activar"
          label="Activar notificaciones"
          size="small"
          onPress={() => runAction(() => setIsEnabled(true))}
        />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: 2, padding: 14 } });
