import { type ReactElement, useState } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

import { NoteInput, type NoteInputProps } from "./NoteInput";

interface FormNoteInputProps<Values extends FieldValues, Output> extends Omit<
  NoteInputProps,
  "defaultValue" | "error" | "onChangeText"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Called after the form has the new text. */
  onEdit?: () => void;
}

/** A `NoteInput` bound to a form field. No prop of the input changes on a keystroke. */
export function FormNoteInput<Values extends FieldValues, Output>({
  control,
  name,
  onEdit,
  ...inputProps
}: FormNoteInputProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [defaultValue] = useState<string>(value);
  return (
    <NoteInput
      {...inputProps}
      ref={ref}
      defaultValue={defaultValue}
      error={error?.message}
      onChangeText={(text) => {
        onChange(text);
        onEdit?.();
      }}
    />
  );
}
