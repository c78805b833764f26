import { View } from 'react-native';
import { RADIUS } from '../constants/layout.js';
import { createStyles } from '../styles/createStyles.js';
import { layoutStyles } from '../styles/layoutStyles.js';
import { Card } from './ui/Card.js';

export function Skeleton({ cardCount = 4 }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Cargando" style={layoutStyles.stack}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View style={layoutStyles.spreadRow}>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.badge]} />
          </View>
          <View style={[styles.block, styles.subtitle]} />
          <View style={[styles.block, styles.bar]} />
          <View style={[styles.block, styles.title]} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  block: { borderRadius: RADIUS.pill, backgroundColor: tones.neutral.fill },
  title: { width: '52%', height: 14 },
  badge: { width: 70, height: 20 },
  subtitle: { width: '30%', height: 11, marginTop: -6 },
  bar: { height: 6 },
}));
