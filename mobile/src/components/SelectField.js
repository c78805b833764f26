import { OptionSheet } from './OptionSheet.js';
import { useOpenOverlay } from './OverlayProvider.js';
import { PickerField } from './ui/PickerField.js';

export function SelectField({
  label,
  options,
  value,
  onChange,
  placeholder = 'Elegir',
  ...fieldProps
}) {
  const openOverlay = useOpenOverlay();

  async function chooseOption() {
    const option = await openOverlay(OptionSheet, { title: label, options, selectedValue: value });
    if (option) onChange(option.value);
  }

  const text = options.find((option) => option.value === value)?.label;
  return (
    <PickerField
      label={label}
      text={text}
      placeholder={placeholder}
      icon="chevron-down"
      onPress={chooseOption}
      {...fieldProps}
    />
  );
}
