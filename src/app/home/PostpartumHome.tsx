export function PostpartumHome(): null {
  return null;
}
