import { formatMxn } from '@lindero/domain/money';
import { formatCount } from '@lindero/domain/text';
import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/ui/AppText.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { RowGroup } from '../../components/ui/RowGroup.js';

export function OpenProceduresCard({ summary: { count, overdueCount, costMxn } }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="cash-outline"
        title={formatMxn(costMxn)}
        onPress={() => navigation.navigate('OpenProcedures')}
      >
        <AppText variant="secondary">
          {formatCount(count, 'trámite abierto', 'trámites abiertos')}
          {overdueCount > 0 && ' · '}
          {overdueCount > 0 && (
            <AppText variant="secondaryStrong" color="danger">
              {formatCount(overdueCount, 'atrasado', 'atrasados')}
            </AppText>
          )}
        </AppText>
      </ListRow>
    </RowGroup>
  );
}
