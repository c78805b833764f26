import { useState } from 'react';
import { AppText } from '../../../components/ui/AppText.js';
import { Button } from '../../../components/ui/Button.js';
import { TextField } from '../../../components/ui/TextField.js';
import { ViewerCard } from './ViewerCard.js';

export function PdfPasswordForm({ wasRejected, onSubmit }) {
  const [password, setPassword] = useState('');
  const submitPassword = () => onSubmit(password);
  return (
    <ViewerCard>
      <AppText variant="title" role="heading">
        Este PDF tiene contraseña
      </AppText>
      <AppText color="textSecondary">Solo se usa para abrirlo ahora; no la guardamos.</AppText>
      <TextField
        label="Contraseña del PDF"
        icon="lock-closed-outline"
        value={password}
        error={wasRejected && password === '' ? 'La contraseña no es correcta' : undefined}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="go"
        onChange={setPassword}
        onSubmitEditing={submitPassword}
      />
      <Button title="Abrir" variant="filled" disabled={password === ''} onPress={submitPassword} />
    </ViewerCard>
  );
}
