import { formatFileSize } from '@lindero/domain/text';
import { MAX_UPLOAD_BYTES } from '@lindero/domain/uploads';
import { View } from 'react-native';
import { usePortfolio } from '../../api/portfolio.js';
import { Sheet } from '../../components/Sheet.js';
import { Divider } from '../../components/ui/Divider.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { Notice } from '../../components/ui/Notice.js';
import { useIsOnline } from '../../lib/connectivity.js';
import { describePendingUploads, usePendingUploads } from './pendingUploads.js';
import { useTargetDescription } from './uploadTarget.js';

const SOURCES = [
  {
    source: 'camera',
    icon: 'camera-outline',
    title: 'Tomar foto',
    subtitle: 'Una página o varias en un solo PDF',
  },
  {
    source: 'gallery',
    icon: 'images-outline',
    title: 'Elegir de la galería',
    subtitle: 'Fotos que ya están en tu teléfono',
  },
  {
    source: 'files',
    icon: 'folder-open-outline',
    title: 'Elegir archivo',
    subtitle: `PDF, JPEG, PNG o HEIC de hasta ${formatFileSize(MAX_UPLOAD_BYTES)}`,
  },
];

/** Closes with the chosen source, or with `uploads` for the link to that screen. */
export function SourceSheet({ target, onClose }) {
  const isOnline = useIsOnline();
  const hasProperties = usePortfolio().properties.length > 0;
  const subtitle = useTargetDescription(target) || 'Lo leemos y lo guardamos en su expediente.';
  const pendingDescription = describePendingUploads(usePendingUploads()) || 'Nada pendiente';
  return (
    <Sheet title="Subir documento" subtitle={subtitle} onClose={onClose}>
      {!hasProperties && (
        <Notice
          tone="warning"
          text="Aún no hay inmuebles. Lo que subas esperará en Cargas hasta que le asignes uno."
        />
      )}
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          text="Sin conexión. Lo que subas se enviará en cuanto vuelva la señal."
        />
      )}
      <View>
        {SOURCES.map(({ source, ...rowProps }) => (
          <ListRow
            key={source}
            {...rowProps}
            label={rowProps.title}
            accessibilityHint={rowProps.subtitle}
            hasChevron={false}
            onPress={() => onClose(source)}
          />
        ))}
        <Divider />
        <ListRow
          icon="cloud-upload-outline"
          tone="neutral"
          title="Ver cargas"
          subtitle={pendingDescription}
          label="Ver cargas"
          accessibilityHint={pendingDescription}
          onPress={() => onClose('uploads')}
        />
      </View>
    </Sheet>
  );
}
