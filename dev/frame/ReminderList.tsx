import type { ReminderTrigger } from "@/types/adapters/notifications";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { deviceStore } from "../simulator/deviceState";

const WEEKDAY_NAMES = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];

function describeTrigger(trigger: ReminderTrigger): string {
  const day = trigger.type === "weekly" ? `Every ${WEEKDAY_NAMES[trigger.weekday]}` : trigger.date;
  return `${day} at ${trigger.time}`;
}

export function ReminderList({ onTap }: { onTap: (reminderId: string) => void }): ReactElement {
  const { scheduledReminders } = useStore(deviceStore);
  if (scheduledReminders.length === 0) {
    return <p>None. Turn on the reminder in Settings.</p>;
  }
  return (
    <ul>
      {scheduledReminders.map(({ id, title, body, trigger }) => (
        <li key={id}>
          <button className="panel-row" onClick={() => onTap(id)}>
            <strong>{title}</strong>
            <span>{body}</span>
            <span>{describeTrigger(trigger)}</span>
          </button>
        </li>
      ))}
    </ul>
  );
}
