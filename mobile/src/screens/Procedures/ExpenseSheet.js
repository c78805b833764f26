import { newExpenseSchema } from '@lindero/domain/procedures';
import { useAddExpense } from '../../api/procedures.js';
import { AmountField } from '../../components/AmountField.js';
import { EditorSheet } from '../../components/EditorSheet.js';
import { useShowToast } from '../../components/ToastProvider.js';
import { TextField } from '../../components/ui/TextField.js';
import { useForm } from '../../lib/useForm.js';

export function ExpenseSheet({ procedureId, onClose }) {
  const showToast = useShowToast();
  const addExpense = useAddExpense(procedureId);
  const form = useForm({
    initialValues: { concept: '', amountMxn: '' },
    schema: newExpenseSchema,
    async onSubmit(expense) {
      await addExpense.mutateAsync(expense);
      showToast({ text: 'Gasto agregado' });
      onClose();
    },
  });
  return (
    <EditorSheet title="Nuevo gasto" form={form} submitTitle="Guardar gasto" onClose={onClose}>
      <TextField
        label="Concepto"
        placeholder="Derechos, honorarios, copias…"
        autoFocus
        {...form.getTextFieldProps('concept', 'amountMxn')}
      />
      <AmountField label="Importe (MXN)" {...form.getTextFieldProps('amountMxn')} />
    </EditorSheet>
  );
}
