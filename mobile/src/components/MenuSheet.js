import { View } from 'react-native';
import { Sheet } from './Sheet.js';
import { ListRow } from './ui/ListRow.js';

/** `actions` are `{ title, subtitle?, icon, tone?, onPress }`. Falsy entries are left out. */
export function MenuSheet({ title, subtitle, actions, onClose }) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View>
        {actions.filter(Boolean).map(({ onPress, ...action }) => (
          <ListRow
            key={action.title}
            {...action}
            label={action.title}
            accessibilityHint={action.subtitle}
            titleColor={action.tone === 'danger' ? 'danger' : 'text'}
            hasChevron={false}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
