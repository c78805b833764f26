import { AppText } from '../../components/ui/AppText.js';

export function LegalDisclaimer() {
  return (
    <AppText variant="secondary" isCentered>
      Información de consulta; no es asesoría legal.
    </AppText>
  );
}
