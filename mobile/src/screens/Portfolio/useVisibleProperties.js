import { useMemo } from 'react';
import { usePortfolio } from '../../api/portfolio.js';
import { createPropertySearch, sortPropertiesByUrgency } from '../../lib/propertySearch.js';

/** `filter` is `all`, `archived`, `vigente` (every slot is) or another status (some slot has it). */
export function filterProperties({ properties, archivedProperties }, filter) {
  if (filter === 'all') return properties;
  if (filter === 'archived') return archivedProperties;
  if (filter === 'vigente') {
    return properties.filter(
      ({ statusCounts }) =>
        statusCounts.vencido + statusCounts.por_vencer + statusCounts.faltante === 0,
    );
  }
  return properties.filter(({ statusCounts }) => statusCounts[filter] > 0);
}

/** Returns the rows of the portfolio list, and the `title` that explains them. */
export function useVisibleProperties({ filter, isSearchOpen, query, isQuerySettled }) {
  const portfolio = usePortfolio();
  const properties = useMemo(
    () => sortPropertiesByUrgency(filterProperties(portfolio, filter)),
    [portfolio, filter],
  );
  // Indexed when the field takes the focus, so that neither the launch nor a keystroke waits.
  const search = useMemo(
    () => (isSearchOpen ? createPropertySearch(properties) : null),
    [properties, isSearchOpen],
  );

  return useMemo(() => {
    if (query === '')
      return { properties, title: filter === 'archived' ? 'Archivados' : 'Más urgentes primero' };
    const matches = search.findMatches(query);
    const similarProperties =
      matches.length === 0 && isQuerySettled ? search.findSimilar(query) : [];
    if (similarProperties.length > 0)
      return { properties: similarProperties, title: 'Inmuebles parecidos' };
    return { properties: matches, title: 'Inmuebles' };
  }, [properties, search, filter, query, isQuerySettled]);
}
