import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/ui/Notice.js';
import { countFailures, describePendingUploads, usePendingUploads } from './pendingUploads.js';

/** Leads to Cargas while any upload, or any upload of `propertyId`, is not in an expediente. */
export function UploadsBanner({ propertyId }) {
  const navigation = useNavigation();
  const pendingUploads = usePendingUploads(propertyId);
  const text = describePendingUploads(pendingUploads);
  if (!text) return null;
  return (
    <Notice
      {...getAppearance(pendingUploads)}
      text={text}
      onPress={() => navigation.navigate('Uploads', { propertyId })}
    />
  );
}

function getAppearance(pendingUploads) {
  if (countFailures(pendingUploads) > 0) return { tone: 'danger' };
  if (pendingUploads.reviewDocuments.length > 0) return { tone: 'warning', icon: 'help-circle' };
  return { tone: 'accent', icon: 'cloud-upload' };
}
