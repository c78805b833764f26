import { useNavigation } from '@react-navigation/native';
import { HeaderBar } from './HeaderBar.js';
import { HeaderTitle } from './HeaderTitle.js';
import { IconButton } from './ui/IconButton.js';

/** `action` is an IconButton at the right. */
export function StackHeader({ title, subtitle, action }) {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <IconButton icon="chevron-back" label="Regresar" onPress={() => navigation.goBack()} />
      <HeaderTitle title={title} subtitle={subtitle} />
      {action}
    </HeaderBar>
  );
}
