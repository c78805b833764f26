import { ScrollView, StyleSheet, View } from 'react-native';
import { useLegalSource } from '../../api/legal.js';
import { ActionBar } from '../../components/ActionBar.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { StackHeader } from '../../components/StackHeader.js';
import { Chip } from '../../components/ui/Chip.js';
import { Notice } from '../../components/ui/Notice.js';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { ArticleView } from './ArticleView.js';

/** `citation` is `{ sourceId, excerpt }`. It stays in the route while the user reads other articles. */
export function LegalSourceScreen({ route, navigation }) {
  const { sourceId, citation } = route.params;
  const query = useLegalSource(sourceId);
  const source = query.data;
  const openArticle = ({ id }) => navigation.setParams({ sourceId: id });

  return (
    <Screen>
      <StackHeader
        title={source ? `Artículo ${source.article}` : 'Artículo'}
        subtitle={source?.title}
      />
      {source ? (
        <>
          <ValidityNotices source={source} onOpenArticle={openArticle} />
          <ArticleView
            key={sourceId}
            source={source}
            excerpt={citation?.sourceId === sourceId ? citation.excerpt : null}
          />
          <AdjacentArticles source={source} onOpenArticle={openArticle} />
        </>
      ) : (
        <ScreenScrollView>
          <QueryPlaceholder query={query} cardCount={2} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

/** Outside the article's scroll view, so that scrolling to the cited passage cannot hide them. */
function ValidityNotices({ source: { isReplaced, replacement, hasVoidedText }, onOpenArticle }) {
  if (!isReplaced && !hasVoidedText) return null;
  return (
    <ScrollView style={styles.noticeArea} contentContainerStyle={styles.notices}>
      {replacement && (
        <Notice
          tone="warning"
          text="Este texto cambió. Ver el artículo vigente"
          onPress={() => onOpenArticle(replacement)}
        />
      )}
      {isReplaced && !replacement && (
        <Notice tone="danger" text="Este artículo ya no está en la ley vigente" />
      )}
      {hasVoidedText && (
        <Notice
          tone="warning"
          text="La Suprema Corte invalidó una parte: aparece en mayúsculas o entre corchetes"
        />
      )}
    </ScrollView>
  );
}

function AdjacentArticles({ source: { previous, next }, onOpenArticle }) {
  if (!previous && !next) return null;
  return (
    <ActionBar>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          {previous && (
            <Chip
              text={`Art. ${previous.article}`}
              label={`Artículo anterior: ${previous.article}`}
              icon="chevron-back"
              isTinted
              onPress={() => onOpenArticle(previous)}
            />
          )}
        </View>
        <View style={layoutStyles.fill}>
          {next && (
            <Chip
              text={`Art. ${next.article}`}
              label={`Artículo siguiente: ${next.article}`}
              trailingIcon="chevron-forward"
              isTinted
              onPress={() => onOpenArticle(next)}
            />
          )}
        </View>
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  // At a large font scale, the notices would leave no room for the article.
  noticeArea: { flexGrow: 0, flexShrink: 0, maxHeight: '25%', marginBottom: SPACING.sm },
  notices: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
