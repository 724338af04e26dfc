export function CalendarSynchronizer(): null {
  return null;
}
