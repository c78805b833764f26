import { formatElapsedTime } from '@lindero/domain/date-formatting';
import { newCommentSchema } from '@lindero/domain/procedures';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAddComment } from '../../api/procedures.js';
import { useConfirmDiscard } from '../../components/ConfirmDialog.js';
import { AppText } from '../../components/ui/AppText.js';
import { Avatar } from '../../components/ui/Avatar.js';
import { Card } from '../../components/ui/Card.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { TextField } from '../../components/ui/TextField.js';
import { SPACING } from '../../constants/layout.js';
import { useDevice } from '../../lib/services.js';
import { useForm } from '../../lib/useForm.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { formatShortName } from '../../lib/personNames.js';

const DISCARD_QUESTION = {
  title: '¿Descartar el comentario?',
  message: 'Aún no lo has enviado.',
};

export function ProcedureComments({ detail: { id: procedureId, comments }, canComment }) {
  if (comments.length === 0 && !canComment) return null;
  return (
    <>
      <SectionHeader title="Comentarios" />
      <Card>
        {comments.map((comment) => (
          <CommentEntry key={comment.id} comment={comment} />
        ))}
        {canComment && <CommentForm procedureId={procedureId} />}
      </Card>
    </>
  );
}

function CommentEntry({ comment: { authorName, createdAt, text } }) {
  const device = useDevice();
  return (
    <View accessible style={styles.comment}>
      <View style={layoutStyles.row}>
        <Avatar displayName={authorName} />
        <AppText variant="bodyStrong" style={layoutStyles.fill}>
          {formatShortName(authorName)}
        </AppText>
        <AppText variant="secondary">{formatElapsedTime(createdAt, device.now())}</AppText>
      </View>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

function CommentForm({ procedureId }) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const addComment = useAddComment(procedureId);
  const form = useForm({
    initialValues: { text: '' },
    schema: newCommentSchema,
    async onSubmit(comment) {
      await addComment.mutateAsync(comment);
      form.resetForm();
    },
  });
  const hasText = form.values.text.trim() !== '';
  const { error, ...fieldProps } = form.getFieldProps('text');

  usePreventRemove(hasText, async ({ data }) => {
    if (await confirmDiscard(DISCARD_QUESTION)) navigation.dispatch(data.action);
  });

  return (
    <TextField
      label="Comentario"
      isLabelHidden
      placeholder="Escribe un comentario"
      multiline
      readOnly={form.isSubmitting}
      error={form.submitError ?? error}
      action={
        <IconButton
          icon="send"
          label="Enviar comentario"
          variant="plain"
          disabled={!hasText || form.isSubmitting}
          onPress={form.submitForm}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ comment: { gap: SPACING.xs } });
