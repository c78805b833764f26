import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { HeroCard } from '../../components/ui/HeroCard.js';
import { Icon } from '../../components/ui/Icon.js';
import { RowGroup } from '../../components/ui/RowGroup.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { SPACING } from '../../constants/layout.js';
import { layoutStyles } from '../../styles/layoutStyles.js';

/** The start of an empty conversation. Pressing one of `examples` asks it. */
export function Introduction({ icon, title, message, examples, onAsk }) {
  return (
    <>
      <HeroCard style={styles.hero}>
        <View style={layoutStyles.row}>
          <Icon name={icon} color="onDark" />
          <AppText variant="title" color="onDark" role="heading" style={layoutStyles.fill}>
            {title}
          </AppText>
        </View>
        <AppText color="onDarkSecondary">{message}</AppText>
      </HeroCard>
      {examples.length > 0 && (
        <>
          <SectionHeader title="Prueba con" />
          <RowGroup>
            {examples.map((text) => (
              <Touchable
                key={text}
                label={text}
                onPress={() => onAsk(text)}
                style={[layoutStyles.row, styles.example]}
              >
                <AppText style={layoutStyles.fill}>{text}</AppText>
                <Icon name="arrow-up-circle-outline" color="accent" />
              </Touchable>
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hero: { gap: SPACING.xs }, example: { paddingVertical: 14 } });
