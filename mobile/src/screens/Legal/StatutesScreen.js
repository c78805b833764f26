import { groupRows } from '@lindero/domain/collections';
import { formatDate } from '@lindero/domain/date-formatting';
import { formatCount } from '@lindero/domain/text';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStatutes } from '../../api/legal.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { ScreenList } from '../../components/ScreenList.js';
import { StackHeader } from '../../components/StackHeader.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { RowGroup } from '../../components/ui/RowGroup.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { EmptyRepository } from './EmptyRepository.js';
import { formatJurisdiction } from './jurisdictions.js';

/** What the legal repository covers, by jurisdiction. */
export function StatutesScreen() {
  const query = useStatutes();
  const groups = Array.from(
    groupRows(query.data ?? [], (statute) => statute.jurisdiction),
    ([jurisdiction, statutes]) => ({ jurisdiction, statutes }),
  );
  return (
    <Screen>
      <StackHeader title="Leyes incluidas" subtitle="Repositorio legal" />
      <ScreenList
        items={groups}
        keyExtractor={(group) => group.jurisdiction}
        renderItem={(group) => <StatuteGroup {...group} />}
        empty={query.data ? <EmptyRepository /> : <QueryPlaceholder query={query} />}
      />
    </Screen>
  );
}

function StatuteGroup({ jurisdiction, statutes }) {
  const navigation = useNavigation();
  return (
    <View style={layoutStyles.stack}>
      <SectionHeader title={formatJurisdiction(jurisdiction)} count={statutes.length} />
      <RowGroup>
        {statutes.map(({ slug, title, articleCount, publishedOn, firstSourceId }) => (
          <ListRow
            key={slug}
            title={title}
            subtitle={`${formatCount(articleCount, 'artículo', 'artículos')} · texto del ${formatDate(publishedOn)}`}
            onPress={() => navigation.navigate('LegalSource', { sourceId: firstSourceId })}
          />
        ))}
      </RowGroup>
    </View>
  );
}
