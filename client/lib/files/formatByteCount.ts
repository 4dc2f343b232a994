/** Uses decimal units, as the storage settings of iOS and Android do: "12.4 MB". */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1e3);
  if (kilobytes < 1000) {
    return `${kilobytes} KB`;
  }
  const megabytes = Math.round(byteCount / 1e5) / 10;
  return megabytes < 1000 ? `${megabytes} MB` : `${Math.round(byteCount / 1e8) / 10} GB`;
}
