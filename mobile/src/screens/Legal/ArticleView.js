import { formatLongDate } from '@lindero/domain/date-formatting';
import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { Divider } from '../../components/ui/Divider.js';
import { useRunAction } from '../../components/useRunAction.js';
import { SPACING } from '../../constants/layout.js';
import { partitionText } from '../../lib/partitionText.js';
import { useDevice } from '../../lib/services.js';
import { createStyles } from '../../styles/createStyles.js';
import { AutomaticSummary } from './AutomaticSummary.js';
import { formatJurisdiction } from './jurisdictions.js';
import { LegalDisclaimer } from './LegalDisclaimer.js';

// The share of the window's height that stays visible above the cited passage.
const CONTEXT_HEIGHT_RATIO = 0.25;

/** The stored text of `source`, scrolled to `excerpt` if there is one. */
export function ArticleView({ source, excerpt }) {
  const styles = useStyles();
  const { links } = useDevice();
  const runAction = useRunAction();
  const { scrollViewRef, measurePassage } = useScrollToPassage();
  const { before, match, after } = partitionText(source.text, excerpt);

  return (
    <ScreenScrollView ref={scrollViewRef}>
      <Card>
        <StatuteHeading source={source} />
        {source.summary ? <AutomaticSummary text={source.summary} /> : <Divider />}
        <Paragraphs text={before} />
        {match !== '' && (
          <View onLayout={measurePassage} style={styles.passage}>
            <AppText variant="sectionLabel" color="warning" role="heading">
              Pasaje citado
            </AppText>
            <Paragraphs text={match} />
          </View>
        )}
        <Paragraphs text={after} />
      </Card>
      {source.officialUrl && (
        <Button
          title="Abrir la publicación oficial"
          icon="open-outline"
          size="medium"
          onPress={() => runAction(() => links.openUrl(source.officialUrl))}
        />
      )}
      <LegalDisclaimer />
    </ScreenScrollView>
  );
}

/** The passage's offset is relative to its card, which must be the scroll view's first child. */
function useScrollToPassage() {
  const scrollViewRef = useRef(null);
  const [passageOffset, setPassageOffset] = useState(0);
  const scrollOffset = passageOffset - useWindowDimensions().height * CONTEXT_HEIGHT_RATIO;

  useEffect(() => {
    if (scrollOffset > 0) scrollViewRef.current.scrollTo({ y: scrollOffset, animated: false });
  }, [scrollOffset]);

  return {
    scrollViewRef,
    measurePassage: ({ nativeEvent }) => setPassageOffset(nativeEvent.layout.y),
  };
}

function StatuteHeading({ source: { title, jurisdiction, publishedOn, headings } }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <AppText variant="rowTitle" selectable>
        {title}
      </AppText>
      <AppText variant="label">{`${formatJurisdiction(jurisdiction)} · texto del ${formatLongDate(publishedOn)}`}</AppText>
      {headings.length > 0 && <AppText variant="secondary">{headings.join(' › ')}</AppText>}
    </View>
  );
}

function Paragraphs({ text }) {
  const paragraphs = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  return paragraphs.map((paragraph, index) => (
    <AppText key={index} selectable>
      {paragraph}
    </AppText>
  ));
}

const useStyles = createStyles(({ colors, tones }) => ({
  heading: { gap: SPACING.xs },
  passage: {
    gap: SPACING.sm,
    marginHorizontal: -SPACING.lg,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderLeftWidth: SPACING.xs,
    borderLeftColor: tones.warning.chart,
    backgroundColor: colors.highlight,
  },
}));
