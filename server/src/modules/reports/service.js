import { buildReport } from '@lindero/domain/reports';
import { fetchReviewSummaries } from '../reviews/repository.js';

// The portfolio cache returns the same object until its data or the date changes.
const reportsByPortfolio = new WeakMap();

export async function getReport(context, actor) {
  const { report } = await loadPortfolioReport(context, actor);
  return report;
}

/** Returns the `report`, with its `reviews`, and the `portfolio` that it was computed from. */
export async function loadPortfolioReport({ portfolioCache, database }, { orgId }) {
  const [portfolio, reviews] = await Promise.all([
    portfolioCache.loadPortfolio(orgId),
    database.withOrgReadTransaction(orgId, (transaction) =>
      fetchReviewSummaries(transaction, orgId),
    ),
  ]);
  if (!reportsByPortfolio.has(portfolio)) reportsByPortfolio.set(portfolio, buildReport(portfolio));
  return { portfolio, report: { ...reportsByPortfolio.get(portfolio), reviews } };
}
