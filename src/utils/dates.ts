/** Formats a timestamp as day/month in the device's time zone. */
export function formatDayAndMonth(timestamp: string): string {
  const date = new Date(timestamp);
  return `${date.getDate()}/${date.getMonth() + 1}`;
}

export function formatDate(timestamp: string): string {
  return `${formatDayAndMonth(timestamp)}/${new Date(timestamp).getFullYear()}`;
}
