import { toDeviceDate, toLocalDate, toLocalTime } from "@/lib/dates/localDate";
import type { DateTimePickerProps } from "@/types/adapters/views";
import { type ReactElement, useState } from "react";

import { SystemDialog } from "./SystemDialog";

/** The browser's locale, not `is24Hour` or `firstWeekday`, determines the input's format. */
export function DateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  ...dialogProps
}: DateTimePickerProps): ReactElement {
  const [fields, setFields] = useState({ date: toLocalDate(value), time: toLocalTime(value) });
  const dateLimits = {
    min: minimumDate && toLocalDate(minimumDate),
    max: maximumDate && toLocalDate(maximumDate),
  };

  return (
    <SystemDialog
      {...dialogProps}
      onConfirm={() => onConfirm(toDeviceDate(fields.date, fields.time))}
    >
      <input
        type={mode}
        aria-label={mode === "date" ? "Date" : "Time"}
        required
        value={fields[mode]}
        onChange={(event) => setFields({ ...fields, [mode]: event.target.value })}
        {...(mode === "date" && dateLimits)}
      />
      {mode === "date" && fields.date && (
        <p>{toDeviceDate(fields.date).toLocaleDateString(undefined, { dateStyle: "full" })}</p>
      )}
    </SystemDialog>
  );
}
