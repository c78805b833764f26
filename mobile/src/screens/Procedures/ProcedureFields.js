import { formatMxn } from '@lindero/domain/money';
import { formatDelay, PROCEDURE_KIND_LABELS, PROCEDURE_KINDS } from '@lindero/domain/procedures';
import { usePortfolio } from '../../api/portfolio.js';
import { AmountField } from '../../components/AmountField.js';
import { DateField } from '../../components/DateField.js';
import { SelectField } from '../../components/SelectField.js';
import { AppText } from '../../components/ui/AppText.js';
import { Columns } from '../../components/ui/Columns.js';
import { Notice } from '../../components/ui/Notice.js';
import { TextField } from '../../components/ui/TextField.js';
import { ChoiceField } from '../../components/ui/ChoiceField.js';
import { useOwnerOptions } from './useOwnerOptions.js';

const KIND_OPTIONS = PROCEDURE_KINDS.map((kind) => ({
  value: kind,
  label: PROCEDURE_KIND_LABELS[kind],
}));

/** Returns the values with which ProcedureFields shows a procedure. */
export function buildFormValues({
  title,
  kind,
  ownerId,
  dueOn,
  costMxn,
  authority,
  referenceNumber,
}) {
  return {
    title,
    kind,
    ownerId,
    dueOn,
    costMxn: formatMxn(costMxn),
    authority: authority ?? '',
    referenceNumber: referenceNumber ?? '',
  };
}

export function ProcedureFields({ form, isCostLocked = false, isOpen = true }) {
  const { today } = usePortfolio();
  const { ownerId, dueOn } = form.values;
  const ownerOptions = useOwnerOptions(ownerId);
  return (
    <>
      <TextField
        label="Título"
        placeholder="Qué hay que tramitar"
        {...form.getTextFieldProps('title')}
      />
      <ChoiceField label="Tipo" options={KIND_OPTIONS} {...form.getFieldProps('kind')} />
      <SelectField label="Responsable" options={ownerOptions} {...form.getFieldProps('ownerId')} />
      <Columns>
        <DateField label="Fecha límite" placeholder="Elegir" {...form.getFieldProps('dueOn')} />
        <AmountField
          label="Costo (MXN)"
          readOnly={isCostLocked}
          icon={isCostLocked ? 'lock-closed-outline' : undefined}
          footer={isCostLocked && <AppText variant="secondary">Fijo durante la aprobación</AppText>}
          {...form.getTextFieldProps('costMxn', 'authority')}
        />
      </Columns>
      {isOpen && dueOn !== null && dueOn < today && (
        <Notice
          tone="warning"
          text={`La fecha ya pasó: aparecerá con ${formatDelay(dueOn, today)}`}
        />
      )}
      <Columns>
        <TextField
          label="Autoridad (opcional)"
          autoCapitalize="words"
          {...form.getTextFieldProps('authority', 'referenceNumber')}
        />
        <TextField
          label="Folio (opcional)"
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.getTextFieldProps('referenceNumber')}
        />
      </Columns>
    </>
  );
}
