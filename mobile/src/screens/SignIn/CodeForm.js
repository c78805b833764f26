import { MAGIC_CODE_LENGTH, magicLinkVerificationSchema } from '@lindero/domain/accounts';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAuthActions } from '../../api/auth.js';
import { getErrorMessage } from '../../api/errors.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Notice } from '../../components/ui/Notice.js';
import { TextField } from '../../components/ui/TextField.js';
import { TEXT_VARIANTS } from '../../constants/typography.js';
import { useBackButton } from '../../lib/useBackButton.js';
import { useForm } from '../../lib/useForm.js';

const RESEND_DELAY_SECONDS = 30;

/** Signs in with the emailed code. A `linkCode` from an opened link is submitted at once. */
export function CodeForm({ email, linkCode = '', onBack }) {
  const { signInWithCode } = useAuthActions();
  const form = useForm({
    initialValues: { email, code: linkCode },
    schema: magicLinkVerificationSchema,
    onSubmit: signInWithCode,
  });
  const submitLinkCode = useEffectEvent(form.submitForm);
  useBackButton(onBack);

  useEffect(() => {
    if (linkCode) submitLinkCode();
  }, [linkCode]);

  return (
    <>
      <View>
        <AppText variant="tabTitle" role="heading">
          Revisa tu correo
        </AppText>
        <AppText color="textSecondary">
          Abre el enlace que enviamos a <AppText variant="bodyStrong">{email}</AppText> o escribe
          aquí el código.
        </AppText>
      </View>
      <TextField
        label={`Código de ${MAGIC_CODE_LENGTH} dígitos`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus={!linkCode}
        style={styles.code}
        {...form.getTextFieldProps('code')}
        onSubmitEditing={form.submitForm}
      />
      {form.submitError && <Notice tone="danger" text={form.submitError} />}
      <Button
        title="Entrar"
        variant="filled"
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <ResendButton email={email} />
      <Button title="Usar mi contraseña" variant="text" size="small" onPress={onBack} />
    </>
  );
}

function ResendButton({ email }) {
  const { requestMagicLink } = useAuthActions();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const [notice, setNotice] = useState(null);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setRemainingSeconds((seconds) => seconds - 1), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  async function resendCode() {
    setRemainingSeconds(RESEND_DELAY_SECONDS);
    try {
      await requestMagicLink(email);
      setNotice({ tone: 'success', text: 'Te enviamos un código nuevo' });
    } catch (error) {
      setRemainingSeconds(0);
      setNotice({ tone: 'danger', text: getErrorMessage(error) });
    }
  }

  return (
    <>
      <Button
        title={isWaiting ? `Reenviar en ${remainingSeconds} s` : 'Reenviar el correo'}
        icon="refresh"
        disabled={isWaiting}
        onPress={resendCode}
      />
      {notice && <Notice {...notice} />}
    </>
  );
}

const styles = StyleSheet.create({
  code: { ...TEXT_VARIANTS.headline, letterSpacing: 6, textAlign: 'center' },
});
