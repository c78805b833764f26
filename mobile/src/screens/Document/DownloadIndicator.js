import { View } from 'react-native';
import { Icon } from '../../components/ui/Icon.js';
import { Spinner } from '../../components/ui/Spinner.js';
import { useDownloadStatus } from './useDownloads.js';

const INDICATORS = {
  downloaded: { label: 'Disponible sin conexión', name: 'cloud-done-outline', color: 'success' },
  pending: { label: 'Descarga pendiente', name: 'cloud-download-outline', color: 'warning' },
};

/** Shows nothing for a document that the user has not chosen to keep offline. */
export function DownloadIndicator({ document }) {
  const { status } = useDownloadStatus(document);
  if (status === 'none') return null;
  if (status === 'downloading') return <Spinner label="Descargando" />;
  const { label, ...iconProps } = INDICATORS[status];
  return (
    <View role="img" aria-label={label}>
      <Icon {...iconProps} />
    </View>
  );
}
