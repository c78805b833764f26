import { MAX_QUESTION_LENGTH } from '@lindero/domain/chat';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ActionBar } from '../../components/ActionBar.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Notice } from '../../components/ui/Notice.js';
import { TextField } from '../../components/ui/TextField.js';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useIsOnline } from '../../lib/connectivity.js';
import { layoutStyles } from '../../styles/layoutStyles.js';

export function Composer({ conversation: { draft, setDraft, isPending }, placeholder, onAsk }) {
  const isOnline = useIsOnline();
  const text = draft.trim();
  const canSend = isOnline && !isPending && text !== '';

  function sendDraft() {
    if (!canSend) return;
    onAsk(text);
    setDraft('');
    // An answer is usually taller than the space above the keyboard.
    Keyboard.dismiss();
  }

  return (
    <ActionBar>
      {!isOnline && <Notice tone="neutral" icon="cloud-offline-outline" text="Requiere conexión" />}
      <View style={styles.row}>
        <View style={layoutStyles.fill}>
          <TextField
            label={placeholder}
            isLabelHidden
            placeholder={placeholder}
            value={draft}
            onChange={setDraft}
            maxLength={MAX_QUESTION_LENGTH}
            multiline
            returnKeyType="send"
            submitBehavior="submit"
            onSubmitEditing={sendDraft}
            boxStyle={styles.box}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label="Enviar pregunta"
          variant="filled"
          disabled={!canSend}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  box: { borderRadius: RADIUS.hero },
  sendButton: { width: 48, height: 48 },
});
