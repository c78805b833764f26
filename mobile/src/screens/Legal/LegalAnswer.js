import { formatDate } from '@lindero/domain/date-formatting';
import { NO_SOURCE_MESSAGE } from '@lindero/domain/legal';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { View } from 'react-native';
import { EmphasizedText } from '../../components/EmphasizedText.js';
import { AppText } from '../../components/ui/AppText.js';
import { Divider } from '../../components/ui/Divider.js';
import { Icon } from '../../components/ui/Icon.js';
import { Notice } from '../../components/ui/Notice.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { FIXED_SHAPE_FONT_SCALE, SPACING } from '../../constants/layout.js';
import { createStyles } from '../../styles/createStyles.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { AutomaticSummary } from './AutomaticSummary.js';

const NO_SOURCE_HINT = 'Prueba con otras palabras, o indica la ley y el artículo.';

export function LegalAnswer({ answer: { citations, details } }) {
  const { topic, notice } = details;
  if (citations.length === 0) {
    return (
      <View>
        <AppText variant="bodyStrong">{NO_SOURCE_MESSAGE}</AppText>
        <AppText color="textSecondary">{notice ?? NO_SOURCE_HINT}</AppText>
      </View>
    );
  }
  return (
    <>
      <EmphasizedText
        text={topic ? `Esto dice la ley sobre ${topic}:` : 'Esto dice la ley:'}
        emphasis={topic}
      />
      {citations.map((citation, index) => (
        <Passage key={citation.sourceId} number={index + 1} citation={citation} />
      ))}
      {notice && <Notice tone="warning" text={notice} />}
      <SectionHeader title="Fuentes" />
      <View>
        {citations.map((citation, index) => (
          <Fragment key={citation.sourceId}>
            {index > 0 && <Divider />}
            <SourceRow number={index + 1} citation={citation} />
          </Fragment>
        ))}
      </View>
    </>
  );
}

function Passage({ number, citation: { summary, excerpt } }) {
  const styles = useStyles();
  return (
    <View style={styles.passage}>
      <CitationNumber number={number} />
      <View style={styles.passageText}>
        {summary && <AutomaticSummary text={summary} />}
        <AppText selectable>{`«${excerpt}»`}</AppText>
      </View>
    </View>
  );
}

function SourceRow({ number, citation: { sourceId, excerpt, title, article, publishedOn } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const subtitle = `Artículo ${article} · texto del ${formatDate(publishedOn)}`;
  return (
    <Touchable
      label={`Fuente ${number}: ${title}, ${subtitle}`}
      onPress={() =>
        navigation.navigate('LegalSource', { sourceId, citation: { sourceId, excerpt } })
      }
      style={styles.source}
    >
      <CitationNumber number={number} />
      <View style={layoutStyles.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary">{subtitle}</AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

function CitationNumber({ number }) {
  const styles = useStyles();
  return (
    <View style={styles.number}>
      <AppText
        variant="secondaryStrong"
        color="accent"
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      >
        {number}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  passage: { flexDirection: 'row', gap: 10, paddingVertical: SPACING.xs },
  passageText: { flex: 1, gap: SPACING.sm },
  source: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 10 },
  number: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: tones.accent.fill,
  },
}));
