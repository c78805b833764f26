import { StyleSheet, View } from 'react-native';
import { useStatutes } from '../../api/legal.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { Chip } from '../../components/ui/Chip.js';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { Conversation } from '../Chat/Conversation.js';
import { Introduction } from '../Chat/Introduction.js';
import { EmptyRepository } from './EmptyRepository.js';
import { LegalAnswer } from './LegalAnswer.js';
import { LegalDisclaimer } from './LegalDisclaimer.js';
import { useJurisdiction } from './useJurisdiction.js';

const EXAMPLE_QUESTIONS = [
  '¿Se puede subarrendar sin permiso del dueño?',
  '¿Quién está obligado a pagar el predial?',
  '¿Cuándo se cancela una hipoteca?',
  '¿Quién paga las reparaciones de un local rentado?',
];

/** Waits for the statutes, because the jurisdiction of a question depends on them. */
export function LegalChat({ conversation }) {
  const query = useStatutes();
  if (query.data) return <LegalConversation conversation={conversation} statutes={query.data} />;
  return (
    <ScreenScrollView>
      <QueryPlaceholder query={query} cardCount={2} />
    </ScreenScrollView>
  );
}

function LegalConversation({ conversation, statutes }) {
  const { jurisdiction, label, chooseJurisdiction } = useJurisdiction(statutes);
  const askQuestion = (text) => conversation.sendQuestion({ text, jurisdiction });
  const hasStatutes = statutes.length > 0;
  return (
    <>
      {hasStatutes && (
        <View style={styles.jurisdiction}>
          <Chip
            text={label}
            label={`Buscar en: ${label}`}
            icon="location-outline"
            trailingIcon="chevron-down"
            isTinted
            onPress={chooseJurisdiction}
          />
        </View>
      )}
      <Conversation
        conversation={conversation}
        placeholder="Pregunta sobre regulación"
        introduction={hasStatutes ? <LegalIntroduction onAsk={askQuestion} /> : <EmptyRepository />}
        renderAnswer={(answer) => <LegalAnswer answer={answer} />}
        renderFooter={() => <LegalDisclaimer />}
        onAsk={askQuestion}
      />
    </>
  );
}

function LegalIntroduction({ onAsk }) {
  return (
    <>
      <Introduction
        icon="library-outline"
        title="Consulta la ley"
        message="Busco en la regulación inmobiliaria de México y te muestro el texto del artículo, siempre con su fuente."
        examples={EXAMPLE_QUESTIONS}
        onAsk={onAsk}
      />
      <LegalDisclaimer />
    </>
  );
}

const styles = StyleSheet.create({
  jurisdiction: {
    alignItems: 'flex-start',
    marginTop: -SPACING.xs,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.xs,
  },
});
