import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../constants/layout.js';
import { createStyles } from '../styles/createStyles.js';
import { useOpenOverlay } from './OverlayProvider.js';
import { OVERLAY_ANIMATION_MS, Scrim } from './Scrim.js';
import { Toast } from './Toast.js';
import { AppText } from './ui/AppText.js';
import { Button } from './ui/Button.js';
import { Columns } from './ui/Columns.js';
import { IconTile } from './ui/IconTile.js';
import { TONE_ICONS } from './ui/Notice.js';

/** Returns a function that shows a ConfirmDialog with its argument as props, and resolves to a boolean. */
export function useConfirm() {
  const openOverlay = useOpenOverlay();
  return (props) => openOverlay(ConfirmDialog, props);
}

/** Like `useConfirm`, for leaving with unsaved input. Its argument is `{ title, message }`. */
export function useConfirmDiscard() {
  const confirm = useConfirm();
  return (question) =>
    confirm({
      tone: 'danger',
      confirmTitle: 'Descartar',
      cancelTitle: 'Seguir editando',
      ...question,
    });
}

function ConfirmDialog({
  title,
  message,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  confirmTitle,
  cancelTitle = 'Cancelar',
  onClose,
}) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <View style={styles.container}>
        <Scrim onDismiss={() => onClose(false)} />
        <Animated.View
          role="alertdialog"
          aria-label={title}
          aria-modal
          entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
          style={styles.dialog}
        >
          <ScrollView bounces={false} contentContainerStyle={styles.description}>
            <IconTile icon={icon} tone={tone} />
            <AppText variant="title" role="heading" isCentered>
              {title}
            </AppText>
            <AppText color="textSecondary" isCentered>
              {message}
            </AppText>
          </ScrollView>
          <Columns>
            <Button
              title={cancelTitle}
              tone="neutral"
              size="medium"
              onPress={() => onClose(false)}
            />
            <Button title={confirmTitle} tone={tone} size="medium" onPress={() => onClose(true)} />
          </Columns>
        </Animated.View>
      </View>
      <View style={styles.toast}>
        <Toast bottomInset={bottom} />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '80%',
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  description: { alignItems: 'center', gap: SPACING.sm },
  toast: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
