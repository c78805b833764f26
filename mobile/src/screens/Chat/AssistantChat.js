import { useExampleQuestions } from '../../api/chat.js';
import { Chip } from '../../components/ui/Chip.js';
import { ChipScroller } from '../../components/ui/ChipScroller.js';
import { AssistantAnswer } from './AssistantAnswer.js';
import { Conversation } from './Conversation.js';
import { Introduction } from './Introduction.js';

export function AssistantChat({ conversation }) {
  const askQuestion = (text) => conversation.sendQuestion({ text });
  const renderFollowUps = ({ details }) => (
    <ChipScroller>
      {details.followUps.map((text) => (
        <Chip key={text} text={text} onPress={() => askQuestion(text)} />
      ))}
    </ChipScroller>
  );
  return (
    <Conversation
      conversation={conversation}
      placeholder="Pregunta sobre tu portafolio"
      introduction={<AssistantIntroduction onAsk={askQuestion} />}
      renderAnswer={(answer) => <AssistantAnswer answer={answer} />}
      renderFooter={renderFollowUps}
      onAsk={askQuestion}
    />
  );
}

function AssistantIntroduction({ onAsk }) {
  const { data: examples = [] } = useExampleQuestions();
  return (
    <Introduction
      icon="sparkles-outline"
      title="¿Qué quieres saber?"
      message="Respondo sobre tus inmuebles, documentos, trámites y aprobaciones, solo con los datos de tu empresa."
      examples={examples}
      onAsk={onAsk}
    />
  );
}
