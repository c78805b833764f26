import { formatInteger } from '@lindero/domain/text';
import { useMemo } from 'react';
import { usePortfolio } from '../../api/portfolio.js';
import { Chip } from '../../components/ui/Chip.js';
import { ChipScroller } from '../../components/ui/ChipScroller.js';
import { filterProperties } from './useVisibleProperties.js';

const FILTER_LABELS = {
  vencido: 'Vencidos',
  por_vencer: 'Por vencer',
  faltante: 'Faltantes',
  vigente: 'Al corriente',
  archived: 'Archivados',
};

export function PropertyFilterChips({ filter, onChange }) {
  const portfolio = usePortfolio();
  const options = useMemo(
    () =>
      Object.entries(FILTER_LABELS).map(([value, label]) => ({
        value,
        label,
        count: filterProperties(portfolio, value).length,
      })),
    [portfolio],
  );
  return (
    <ChipScroller>
      <Chip text="Todos" isSelected={filter === 'all'} onPress={() => onChange('all')} />
      {options
        .filter(({ value, count }) => count > 0 || value === filter)
        .map(({ value, label, count }) => (
          <Chip
            key={value}
            text={`${label} ${formatInteger(count)}`}
            isSelected={filter === value}
            onPress={() => onChange(value)}
          />
        ))}
    </ChipScroller>
  );
}
