import { Button } from './ui/Button.js';

/** Expands or collapses a list that hides `hiddenCount` rows while it is collapsed. */
export function ExpandButton({ hiddenCount, isExpanded, onChange }) {
  return (
    <Button
      title={isExpanded ? 'Ver menos' : `Ver ${hiddenCount} más`}
      icon={isExpanded ? 'chevron-up' : 'chevron-down'}
      variant="text"
      size="medium"
      onPress={() => onChange(!isExpanded)}
    />
  );
}
