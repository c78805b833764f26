import { formatCity } from '@lindero/domain/properties';
import { useMemo } from 'react';
import { usePortfolio } from '../api/portfolio.js';
import { PROPERTY_TYPE_ICONS } from '../constants/icons.js';
import { sortPropertiesByName } from './propertySearch.js';

/** Returns the option of an OptionSheet or a SelectField for `property`. */
export function buildPropertyOption(property) {
  return {
    value: property.id,
    label: property.name,
    description: formatCity(property),
    icon: PROPERTY_TYPE_ICONS[property.type],
  };
}

/** Returns an option for each active property, sorted by name. */
export function usePropertyOptions() {
  const { properties } = usePortfolio();
  return useMemo(() => sortPropertiesByName(properties).map(buildPropertyOption), [properties]);
}
