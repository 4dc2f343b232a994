/** Sets the device time zone until the end of the current test. The default is Europe/London. */
export function setTimeZone(timeZone: string) {
  globalThis.setProcessTimeZone(timeZone);
}
