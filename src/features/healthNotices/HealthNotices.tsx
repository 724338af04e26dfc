export function HealthNotices(): null {
  return null;
}
