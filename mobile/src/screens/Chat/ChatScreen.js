import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/Screen.js';
import { StackHeader } from '../../components/StackHeader.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { SegmentedControl } from '../../components/ui/SegmentedControl.js';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { LegalChat } from '../Legal/LegalChat.js';
import { AssistantChat } from './AssistantChat.js';
import { ChatMenuButton } from './ChatMenuButton.js';
import { useConversation } from './useConversation.js';

const CHANNEL_LABELS = { copilot: 'Asistente', legal: 'Repositorio legal' };
const CHANNEL_OPTIONS = Object.entries(CHANNEL_LABELS).map(([value, label]) => ({ value, label }));

export function ChatScreen({ navigation }) {
  const { bottom } = useSafeAreaInsets();
  const [channel, setChannel] = useState('copilot');
  // Both live here, so a draft or a pending question survives a change of channel.
  const conversations = { copilot: useConversation('copilot'), legal: useConversation('legal') };
  const conversation = conversations[channel];
  const isLegal = channel === 'legal';

  return (
    <Screen>
      <StackHeader
        title="Preguntar"
        action={
          <>
            {isLegal && (
              <IconButton
                icon="library-outline"
                label="Leyes incluidas"
                onPress={() => navigation.navigate('Statutes')}
              />
            )}
            <ChatMenuButton title={CHANNEL_LABELS[channel]} conversation={conversation} />
          </>
        }
      />
      <View style={styles.channels}>
        <SegmentedControl options={CHANNEL_OPTIONS} value={channel} onChange={setChannel} />
      </View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={layoutStyles.fill}
      >
        {isLegal ? (
          <LegalChat conversation={conversation} />
        ) : (
          <AssistantChat conversation={conversation} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  channels: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
