import { formatLongDate } from '@lindero/domain/date-formatting';
import { buildReport } from '@lindero/domain/reports';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { usePortfolio } from '../../api/portfolio.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { TabHeader } from '../../components/TabHeader.js';
import { Button } from '../../components/ui/Button.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { RecentReviews } from '../Reviews/RecentReviews.js';
import { ComplianceList } from './ComplianceList.js';
import { ExpiryMonthsChart } from './ExpiryMonthsChart.js';
import { ExpiryWindows } from './ExpiryWindows.js';
import { OpenProceduresCard } from './OpenProceduresCard.js';
import { StatusCard } from './StatusCard.js';

export function ReportsScreen({ navigation }) {
  const { today, properties } = usePortfolio();
  return (
    <Screen>
      <TabHeader title="Reportes" caption={`Al ${formatLongDate(today)}`} />
      <ScreenScrollView>
        {properties.length > 0 ? (
          <Report />
        ) : (
          <EmptyState
            icon="stats-chart-outline"
            title="Aún no hay nada que reportar"
            message="Cuando el portafolio tenga inmuebles, aquí verás su estado, sus vencimientos y sus revisiones."
          >
            <Button title="Ir al portafolio" onPress={() => navigation.navigate('Portfolio')} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

/** Computed from the snapshot, so it works offline and agrees with the portfolio's counters. */
function Report() {
  const portfolio = useFocusedPortfolio();
  const report = useMemo(() => buildReport(portfolio), [portfolio]);
  return (
    <>
      <StatusCard total={report.total} statuses={report.statuses} />
      <SectionHeader title="Próximos vencimientos" />
      <ExpiryWindows figures={report.expiryWindows} />
      <RecentReviews />
      <SectionHeader title="Vencimientos por mes" />
      <ExpiryMonthsChart figures={report.expiryMonths} />
      <SectionHeader title="Costo de trámites abiertos" />
      <OpenProceduresCard summary={report.openProcedures} />
      {report.total.count > 0 && (
        <>
          <SectionHeader title="En regla por estado" />
          <ComplianceList figures={report.states} />
          <SectionHeader title="En regla por tipo de documento" />
          <ComplianceList figures={report.documentTypes} />
        </>
      )}
    </>
  );
}

/** Follows the portfolio only while the tab is visible, so a write elsewhere does not rebuild the report. */
function useFocusedPortfolio() {
  const portfolio = usePortfolio();
  const isFocused = useIsFocused();
  const [focusedPortfolio, setFocusedPortfolio] = useState(portfolio);

  if (isFocused && focusedPortfolio !== portfolio) setFocusedPortfolio(portfolio);
  return focusedPortfolio;
}
