import { Sheet } from '../../components/Sheet.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Columns } from '../../components/ui/Columns.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { useDevice } from '../../lib/services.js';

/** Closes with the source that the user chooses instead of the camera. */
export function CameraDeniedSheet({ onClose }) {
  const { links } = useDevice();

  function openSettings() {
    onClose();
    links.openSettings();
  }

  return (
    <Sheet
      title="Sin acceso a la cámara"
      leading={<IconTile icon="camera-outline" tone="warning" />}
      onClose={onClose}
    >
      <AppText color="textSecondary">
        Para fotografiar documentos, permite que Lindero use la cámara en los ajustes del teléfono.
        También puedes subir algo que ya tengas guardado.
      </AppText>
      <Columns>
        <Button
          title="Abrir ajustes"
          icon="settings-outline"
          size="medium"
          onPress={openSettings}
        />
        <Button
          title="Abrir galería"
          icon="images-outline"
          size="medium"
          onPress={() => onClose('gallery')}
        />
      </Columns>
      <Button
        title="Elegir archivo"
        icon="folder-open-outline"
        variant="filled"
        onPress={() => onClose('files')}
      />
    </Sheet>
  );
}
