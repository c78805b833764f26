import { TextField } from './ui/TextField.js';

/** Holds the text as typed; `amountSchema` turns it into an amount. */
export function AmountField(props) {
  return (
    <TextField
      inputMode="decimal"
      placeholder="$0.00"
      maxLength={20}
      selectTextOnFocus
      {...props}
    />
  );
}
