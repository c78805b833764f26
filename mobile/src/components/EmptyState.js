import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout.js';
import { createStyles } from '../styles/createStyles.js';
import { AppText } from './ui/AppText.js';
import { Icon } from './ui/Icon.js';

/** Explains why there is no content. `children` are the buttons for what to do next. */
export function EmptyState({ icon, tone = 'accent', title, message, children }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.halo}>
        <View style={styles.disc}>
          <Icon name={icon} size={36} color={tone} />
        </View>
      </View>
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, shadows }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  halo: {
    marginBottom: SPACING.sm,
    padding: 18,
    borderRadius: RADIUS.pill,
    backgroundColor: tones.accent.fill,
  },
  disc: {
    width: 78,
    height: 78,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.md },
}));
