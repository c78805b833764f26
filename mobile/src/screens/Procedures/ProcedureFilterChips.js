import { PROCEDURE_STAGE_LABELS, PROCEDURE_STAGES } from '@lindero/domain/procedures';
import { formatInteger } from '@lindero/domain/text';
import { usePortfolio } from '../../api/portfolio.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { Chip } from '../../components/ui/Chip.js';
import { ChipScroller } from '../../components/ui/ChipScroller.js';
import { filterProcedures } from './procedureList.js';
import { useOwnerOptions } from './useOwnerOptions.js';

const STAGE_OPTIONS = [
  { value: 'open', label: 'Abiertos' },
  ...PROCEDURE_STAGES.map((stage) => ({ value: stage, label: PROCEDURE_STAGE_LABELS[stage] })),
  { value: 'all', label: 'Todas las etapas' },
];

export function ProcedureFilterChips({ filters, onChange }) {
  const { procedures, today } = usePortfolio();
  const ownerOptions = useOwnerOptions(filters.ownerId);
  const overdueCount = filterProcedures(
    procedures,
    { ...filters, isOverdueOnly: true },
    today,
  ).length;
  return (
    <ChipScroller>
      <SelectChip
        title="Etapa"
        options={STAGE_OPTIONS}
        value={filters.stage}
        onChange={(stage) => onChange({ ...filters, stage })}
      />
      <SelectChip
        title="Responsable"
        options={[{ value: null, label: 'Todo el equipo' }, ...ownerOptions]}
        value={filters.ownerId}
        onChange={(ownerId) => onChange({ ...filters, ownerId })}
      />
      <Chip
        text={overdueCount > 0 ? `Atrasados ${formatInteger(overdueCount)}` : 'Atrasados'}
        tone="danger"
        isSelected={filters.isOverdueOnly}
        onPress={() => onChange({ ...filters, isOverdueOnly: !filters.isOverdueOnly })}
      />
    </ChipScroller>
  );
}

/** Shows `title` while `value` is null. */
function SelectChip({ title, options, value, onChange }) {
  const openOverlay = useOpenOverlay();
  const { label } = options.find((option) => option.value === value);

  async function chooseOption() {
    const option = await openOverlay(OptionSheet, { title, options, selectedValue: value });
    if (option) onChange(option.value);
  }

  return (
    <Chip
      text={value === null ? title : label}
      label={`${title}: ${label}`}
      trailingIcon="chevron-down"
      isTinted={value !== null}
      onPress={chooseOption}
    />
  );
}
