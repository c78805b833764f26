import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { Notice } from '../../components/ui/Notice.js';
import { Spinner } from '../../components/ui/Spinner.js';
import { GUTTER, RADIUS, SPACING } from '../../constants/layout.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { useTheme } from '../../styles/ThemeProvider.js';

const BUBBLE_CORNER_RADIUS = 6;

/** A question with its answer, its failure or its pending state. `children` go under the answer. */
export function Exchange({
  exchange: { questionText, answer, error },
  dateHeading,
  renderAnswer,
  onRetry,
  children,
}) {
  const { gradients } = useTheme();
  return (
    <View style={styles.exchange}>
      {dateHeading && (
        <AppText variant="sectionLabel" role="heading" isCentered>
          {dateHeading}
        </AppText>
      )}
      <LinearGradient colors={gradients.button} style={styles.question}>
        <AppText color="onDark" selectable>
          {questionText}
        </AppText>
      </LinearGradient>
      <Card style={styles.answer}>
        {answer && renderAnswer(answer)}
        {error && (
          <>
            <Notice tone="danger" text={getErrorMessage(error)} />
            <Button title="Reintentar" icon="refresh" size="medium" onPress={onRetry} />
          </>
        )}
        {!answer && !error && (
          <View aria-live="polite" style={layoutStyles.row}>
            <Spinner />
            <AppText color="textSecondary">Buscando…</AppText>
          </View>
        )}
      </Card>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: 10, paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: BUBBLE_CORNER_RADIUS,
    overflow: 'hidden',
  },
  answer: {
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderBottomLeftRadius: BUBBLE_CORNER_RADIUS,
  },
});
