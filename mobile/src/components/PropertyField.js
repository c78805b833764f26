import { usePropertyOptions } from '../lib/propertyOptions.js';
import { SelectField } from './SelectField.js';

export function PropertyField(fieldProps) {
  return <SelectField label="Inmueble" options={usePropertyOptions()} {...fieldProps} />;
}
