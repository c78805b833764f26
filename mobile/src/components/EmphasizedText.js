import { AppText } from './ui/AppText.js';
import { partitionText } from '../lib/partitionText.js';

/** `text` with the first occurrence of `emphasis`, which can be null, in bold. */
export function EmphasizedText({ text, emphasis }) {
  const { before, match, after } = partitionText(text, emphasis);
  return (
    <AppText selectable>
      {before}
      <AppText variant="bodyStrong">{match}</AppText>
      {after}
    </AppText>
  );
}
