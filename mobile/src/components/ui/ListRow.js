import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { useHasLargeText } from '../../lib/useHasLargeText.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';
import { Touchable } from './Touchable.js';

/**
 * `trailing` is a badge or an icon that belongs to the row. `action` is a control of its own, kept
 * outside the row's touch target so that a screen reader can reach it. `children` go under the text.
 */
export function ListRow({
  icon,
  tone,
  title,
  titleColor,
  subtitle,
  trailing,
  action,
  hasChevron = !action,
  onPress,
  children,
  ...touchableProps
}) {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={titleColor} numberOfLines={hasLargeText ? 4 : 2}>
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
        {children}
        {hasLargeText && <View style={layoutStyles.row}>{trailing}</View>}
      </View>
      {!hasLargeText && trailing}
      {onPress && hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  const contentStyle = [styles.content, !hasLargeText && layoutStyles.fill];

  return (
    <View style={!hasLargeText && layoutStyles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={contentStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action && <View style={hasLargeText && styles.stackedAction}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 1 },
  stackedAction: { alignSelf: 'flex-end', paddingBottom: SPACING.md },
});
