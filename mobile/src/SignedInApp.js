import { buildPortfolio } from '@lindero/domain/portfolio';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { POLL_INTERVAL_MS } from './api/polling.js';
import { PortfolioContext, useSnapshotQuery } from './api/portfolio.js';
import { OverlayProvider } from './components/OverlayProvider.js';
import { ToastProvider } from './components/ToastProvider.js';
import { SessionContext } from './lib/services.js';
import { useToday } from './lib/useToday.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { LockGate } from './screens/Lock/LockGate.js';
import { FirstSyncScreen } from './screens/Portfolio/FirstSyncScreen.js';

export function SignedInApp({ session }) {
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <LockGate>
          <ToastProvider>
            <PortfolioGate />
          </ToastProvider>
        </LockGate>
      </QueryClientProvider>
    </SessionContext>
  );
}

/** Mounts the navigator once a snapshot exists, so no screen has to handle its absence. */
function PortfolioGate() {
  const portfolio = useCurrentPortfolio();
  if (!portfolio)
    return (
      <OverlayProvider>
        <FirstSyncScreen />
      </OverlayProvider>
    );
  return (
    <PortfolioContext value={portfolio}>
      <RootNavigator />
    </PortfolioContext>
  );
}

/** Returns null before the first synchronization. After a change, it rebuilds only what changed. */
function useCurrentPortfolio() {
  const today = useToday();
  const { data: snapshot } = useSnapshotQuery({
    refetchOnMount: 'always',
    refetchInterval: POLL_INTERVAL_MS,
  });
  const [portfolio, setPortfolio] = useState(null);
  if (snapshot && (portfolio?.snapshot !== snapshot || portfolio.today !== today))
    setPortfolio(buildPortfolio(snapshot, today, portfolio));
  return portfolio;
}
