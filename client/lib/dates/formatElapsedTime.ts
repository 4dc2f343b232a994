const padDigits = (value: number): string => String(value).padStart(2, "0");

/** "0:07", "10:00" or "1:05:09" */
export function formatElapsedTime(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
