import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText.js';
import { Icon } from '../../../components/ui/Icon.js';
import { FIXED_SHAPE_FONT_SCALE, RADIUS, SPACING } from '../../../constants/layout.js';
import { useDevice } from '../../../lib/services.js';
import { createStyles } from '../../../styles/createStyles.js';
import { layoutStyles } from '../../../styles/layoutStyles.js';
import { PdfPasswordForm } from './PdfPasswordForm.js';
import { ZoomableImage } from './ZoomableImage.js';

const FAILURE_MESSAGES = {
  password: {
    icon: 'lock-closed-outline',
    title: 'PDF con contraseña',
    message: 'Toca para escribirla y abrirlo.',
  },
  unreadable: {
    icon: 'alert-circle-outline',
    title: 'No se puede mostrar aquí',
    message: 'Compártelo para abrirlo con otra app.',
  },
};

/** Shows a stored `file` on a dark background. A password is asked for only when `isFullScreen`. */
export function FileView({ file, isFullScreen }) {
  const styles = useStyles();
  const { files, PdfView } = useDevice();
  const [failure, setFailure] = useState(null);
  const [password, setPassword] = useState('');
  const [pageNumber, setPageNumber] = useState(1);
  const [pageCount, setPageCount] = useState(null);
  const uri = files.getUri(file.path);

  function applyPassword(newPassword) {
    setPassword(newPassword);
    setFailure(null);
  }

  if (failure === 'password' && isFullScreen)
    return <PdfPasswordForm wasRejected={password !== ''} onSubmit={applyPassword} />;
  if (failure) return <FailureMessage {...FAILURE_MESSAGES[failure]} />;
  if (file.mimeType !== 'application/pdf')
    return (
      <ZoomableImage
        uri={uri}
        label="Imagen del documento"
        onError={() => setFailure('unreadable')}
      />
    );
  return (
    <View style={layoutStyles.fill}>
      <PdfView
        uri={uri}
        password={password}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onError={setFailure}
        style={styles.pdf}
      />
      {pageCount !== null && (
        <View style={styles.pageCounter}>
          <AppText
            variant="secondaryStrong"
            color="onDark"
            aria-label={`Página ${pageNumber} de ${pageCount}`}
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
            isTabular
          >{`${pageNumber} / ${pageCount}`}</AppText>
        </View>
      )}
    </View>
  );
}

function FailureMessage({ icon, title, message }) {
  return (
    <View style={[layoutStyles.center, useStyles().failure]}>
      <Icon name={icon} size={36} color="onDarkSecondary" />
      <AppText variant="rowTitle" color="onDark" isCentered>
        {title}
      </AppText>
      <AppText color="onDarkSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pdf: { flex: 1, backgroundColor: colors.viewerBackground },
  pageCounter: {
    position: 'absolute',
    left: SPACING.md,
    bottom: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.viewerControl,
  },
  failure: { flex: 1, gap: SPACING.xs, padding: SPACING.xl },
}));
