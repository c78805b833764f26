import { useMemo } from 'react';
import { useCurrentUser, usePortfolio } from '../../api/portfolio.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { useRunAction } from '../../components/useRunAction.js';
import { usePreference } from '../../lib/services.js';
import { findDefaultJurisdiction, listJurisdictionOptions } from './jurisdictions.js';

/** The jurisdiction of the user's legal questions. The phone remembers their choice. */
export function useJurisdiction(statutes) {
  const { properties } = usePortfolio();
  const openOverlay = useOpenOverlay();
  const runAction = useRunAction();
  const [storedValue, setStoredValue] = usePreference(`jurisdiction:${useCurrentUser().id}`);
  const defaultValue = useMemo(
    () => findDefaultJurisdiction(statutes, properties),
    [statutes, properties],
  );
  const options = listJurisdictionOptions(statutes);
  const findOption = (value) => options.find((option) => option.value === value);
  const { value, label } = findOption(storedValue) ?? findOption(defaultValue);

  async function chooseJurisdiction() {
    const option = await openOverlay(OptionSheet, {
      title: 'Buscar en',
      options,
      selectedValue: value,
    });
    if (option) await runAction(() => setStoredValue(option.value));
  }

  return { jurisdiction: value, label, chooseJurisdiction };
}
