import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the list behind a figure of the domain's `buildReport`. */
export function useOpenFigure() {
  const navigation = useNavigation();
  return ({ filter }) => navigation.navigate('ReportSlots', { filter });
}
