import { normalizeText } from '@lindero/domain/text';
import { AppText } from '../../components/ui/AppText.js';

const MIN_HIGHLIGHT_LENGTH = 3;

/** A passage of a document, with the words of `searchText` in bold. */
export function Snippet({ text, searchText }) {
  const searchWords = normalizeText(searchText)
    .split(' ')
    .filter((word) => word.length >= MIN_HIGHLIGHT_LENGTH);
  const isMatch = (word) =>
    searchWords.some((searchWord) => normalizeText(word).includes(searchWord));
  return (
    <AppText variant="secondary" numberOfLines={3}>
      {text.split(/( )/).map((word, index) =>
        isMatch(word) ? (
          <AppText key={index} variant="secondaryStrong">
            {word}
          </AppText>
        ) : (
          word
        ),
      )}
    </AppText>
  );
}
