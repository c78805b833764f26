import { emailSchema, loginSchema } from '@lindero/domain/accounts';
import { useState } from 'react';
import { View } from 'react-native';
import { useAuthActions } from '../../api/auth.js';
import { getErrorMessage } from '../../api/errors.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Notice } from '../../components/ui/Notice.js';
import { TextField } from '../../components/ui/TextField.js';
import { useForm } from '../../lib/useForm.js';

const SESSION_EXPIRED_NOTICE = {
  tone: 'warning',
  text: 'Tu sesión terminó. Inicia sesión de nuevo',
};
const RESET_SENT_NOTICE = {
  tone: 'success',
  text: 'Te enviamos un enlace para crear una contraseña nueva',
};

export function PasswordForm({ initialEmail, hasSessionExpired, onMagicLinkSent }) {
  const { signInWithPassword, requestMagicLink, requestPasswordReset } = useAuthActions();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  // The progress of a request that needs only the email: `{ pendingName?, emailError?, notice? }`.
  const [mailRequest, setMailRequest] = useState(
    hasSessionExpired ? { notice: SESSION_EXPIRED_NOTICE } : {},
  );
  const form = useForm({
    initialValues: { email: initialEmail, password: '' },
    schema: loginSchema,
    onSubmit: signInWithPassword,
  });

  function submitPassword() {
    setMailRequest({});
    form.submitForm();
  }

  async function requestMail(name, sendRequest) {
    const { data: email, error: validationError } = emailSchema.safeParse(form.values.email);
    setMailRequest(
      email ? { pendingName: name } : { emailError: validationError.issues[0].message },
    );
    if (!email) return;
    try {
      await sendRequest(email);
    } catch (error) {
      setMailRequest({ notice: { tone: 'danger', text: getErrorMessage(error) } });
    }
  }

  async function sendMagicLink(email) {
    await requestMagicLink(email);
    onMagicLinkSent(email);
  }

  async function sendPasswordReset(email) {
    await requestPasswordReset(email);
    setMailRequest({ notice: RESET_SENT_NOTICE });
  }

  const emailFieldProps = form.getTextFieldProps('email', 'password');
  const notice =
    mailRequest.notice ?? (form.submitError && { tone: 'danger', text: form.submitError });

  return (
    <>
      <View>
        <AppText variant="tabTitle" role="heading">
          Inicia sesión
        </AppText>
        <AppText color="textSecondary">Usa la cuenta que te dio tu empresa.</AppText>
      </View>
      <TextField
        label="Correo"
        icon="mail-outline"
        placeholder="nombre@empresa.mx"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        {...emailFieldProps}
        error={mailRequest.emailError ?? emailFieldProps.error}
      />
      <TextField
        label="Contraseña"
        icon="lock-closed-outline"
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getTextFieldProps('password')}
        returnKeyType="go"
        onSubmitEditing={submitPassword}
        action={
          <IconButton
            variant="plain"
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? 'Ocultar contraseña' : 'Mostrar contraseña'}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {notice && <Notice {...notice} />}
      <Button
        title="Entrar"
        variant="filled"
        isLoading={form.isSubmitting}
        onPress={submitPassword}
      />
      <Button
        title="Recibir un enlace por correo"
        icon="link-outline"
        isLoading={mailRequest.pendingName === 'magicLink'}
        onPress={() => requestMail('magicLink', sendMagicLink)}
      />
      <Button
        title="¿Olvidaste tu contraseña?"
        variant="text"
        size="small"
        isLoading={mailRequest.pendingName === 'passwordReset'}
        onPress={() => requestMail('passwordReset', sendPasswordReset)}
      />
    </>
  );
}
