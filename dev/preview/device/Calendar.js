const INPUT_STYLE = {
  padding: 14,
  borderRadius: 16,
  borderWidth: 1,
  font: '16px Inter_400Regular',
};

export function Calendar({ date, scheme, onChange }) {
  return (
    <input
      type="date"
      aria-label="Fecha"
      defaultValue={date}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ ...INPUT_STYLE, colorScheme: scheme }}
    />
  );
}
