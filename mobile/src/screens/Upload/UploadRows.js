import { formatDocumentTitle } from '@lindero/domain/documents';
import { useNavigation } from '@react-navigation/native';
import { usePortfolio } from '../../api/portfolio.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { useSentFraction } from '../../lib/uploads/useUploads.js';
import { ReviewSheet } from '../Document/ReviewSheet.js';
import { TransferStatus } from './TransferStatus.js';
import { PROCESSING_TEXT } from './UploadSteps.js';
import { useTargetDescription } from './uploadTarget.js';
import { useDiscardUpload } from './useDiscardUpload.js';
import { useFollowUpload } from './useFollowUpload.js';

const FAILURE_PROPS = { icon: 'alert-circle-outline', tone: 'danger' };

/** An upload of this phone that is queued, processing or refused. */
export function UploadRow({ upload }) {
  const followUpload = useFollowUpload();
  const isTransferring = useSentFraction(upload.id) !== null;
  const targetDescription = useTargetDescription(upload.target);
  const rowProps = { title: upload.fileName, onPress: () => followUpload(upload.id) };

  if (upload.status === 'processing')
    return (
      <ListRow
        {...rowProps}
        icon="sparkles-outline"
        subtitle={PROCESSING_TEXT}
        hasChevron={false}
      />
    );
  if (upload.status === 'refused')
    return (
      <ListRow
        {...rowProps}
        {...FAILURE_PROPS}
        subtitle={upload.errorMessage}
        action={!upload.canRetry && <DiscardButton upload={upload} icon="trash-outline" />}
      />
    );
  return (
    <ListRow
      {...rowProps}
      icon={isTransferring ? 'cloud-upload-outline' : 'time-outline'}
      tone={isTransferring ? 'accent' : 'neutral'}
      subtitle={targetDescription}
      action={<DiscardButton upload={upload} icon="close" />}
    >
      <TransferStatus upload={upload} />
    </ListRow>
  );
}

/** A document on the server that needs review, failed or is filed. */
export function UploadedDocumentRow({ document }) {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const { documentTypesById, propertiesById } = usePortfolio();
  const { id: documentId, fileName, state, reviewReason } = document;
  const openReview = () => openOverlay(ReviewSheet, { documentId });

  if (state === 'failed')
    return (
      <ListRow {...FAILURE_PROPS} title={fileName} subtitle={reviewReason} onPress={openReview} />
    );
  if (state === 'needs_review')
    return (
      <ListRow
        icon="help-circle-outline"
        tone="warning"
        title={fileName}
        subtitle={reviewReason}
        action={
          <Button title="Revisar" label={`Revisar ${fileName}`} size="small" onPress={openReview} />
        }
      />
    );
  return (
    <ListRow
      icon="checkmark-circle-outline"
      tone="success"
      title={formatDocumentTitle(documentTypesById.get(document.typeId), document.label)}
      subtitle={propertiesById.get(document.propertyId).name}
      onPress={() => navigation.navigate('Document', { documentId })}
    />
  );
}

function DiscardButton({ upload, icon }) {
  const discardUpload = useDiscardUpload();
  return (
    <IconButton
      icon={icon}
      label={`Descartar ${upload.fileName}`}
      variant="plain"
      onPress={() => discardUpload(upload)}
    />
  );
}
