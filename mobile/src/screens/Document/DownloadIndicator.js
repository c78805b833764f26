import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../../components/ui/Icon.js';
import { useTheme } from '../../styles/ThemeProvider.js';
import { useDownloadStatus } from './useDownloads.js';

const INDICATORS = {
  downloaded: { label: 'Disponible sin conexión', name: 'cloud-done-outline', color: 'success' },
  pending: { label: 'Descarga pendiente', name: 'cloud-download-outline', color: 'warning' },
};

/** Shows nothing for a document that the user has not chosen to keep offline. */
export function DownloadIndicator({ document }) {
  const { colors } = useTheme();
  const { status } = useDownloadStatus(document);
  if (status === 'none') return null;
  if (status === 'downloading')
    return <ActivityIndicator aria-label="Descargando" color={colors.accent} />;
  const { label, ...iconProps } = INDICATORS[status];
  return (
    <View role="img" aria-label={label}>
      <Icon {...iconProps} />
    </View>
  );
}
