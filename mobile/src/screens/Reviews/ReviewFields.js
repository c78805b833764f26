import { DateField } from '../../components/DateField.js';
import { TextField } from '../../components/ui/TextField.js';

export function ReviewFields({ form }) {
  return (
    <>
      <TextField
        label="Nombre"
        placeholder="Por ejemplo: Auditoría anual"
        {...form.getTextFieldProps('name')}
      />
      <DateField label="Fecha límite" isClearable {...form.getFieldProps('dueOn')} />
    </>
  );
}
