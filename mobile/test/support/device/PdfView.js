import { View } from 'react-native';

/** Draws nothing. A test reads its props, and fires `load`, `pageChange` or `error` on it. */
export function PdfView(props) {
  return <View testID="pdf-view" {...props} />;
}
