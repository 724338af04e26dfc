export type Point = { x: number; y: number };

/** `turn` is a fraction of a full clockwise turn from 12 o'clock, around the point (`center`, `center`). */
export function getCirclePoint(center: number, radius: number, turn: number): Point {
  const angle = turn * 2 * Math.PI;
  return { x: center + radius * Math.sin(angle), y: center - radius * Math.cos(angle) };
}

/** An SVG path for a clockwise arc of less than one turn. */
export function getArcPath(center: number, radius: number, startTurn: number, endTurn: number): string {
  const start = getCirclePoint(center, radius, startTurn);
  const end = getCirclePoint(center, radius, endTurn);
  const largeArcFlag = endTurn - startTurn > 0.5 ? 1 : 0;
  return `M${start.x} ${start.y}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

/** One SVG path for many dots, which is much cheaper on a phone than one native view per dot. */
export function getDotsPath(points: readonly Point[], radius: number): string {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return points
    .map(({ x, y }) => `M${x - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0`)
    .join('');
}

type BellCurve = { startX: number; endX: number; baselineY: number; peak: Point };

/** An open path that rises from `baselineY` at `startX`, passes through `peak` and returns at `endX`. */
export function getBellCurvePath({ startX, endX, baselineY, peak }: BellCurve): string {
  const risingX = (startX + peak.x) / 2;
  const fallingX = (peak.x + endX) / 2;
  return [
    `M${startX} ${baselineY}`,
    `C${risingX} ${baselineY} ${risingX} ${peak.y} ${peak.x} ${peak.y}`,
    `C${fallingX} ${peak.y} ${fallingX} ${baselineY} ${endX} ${baselineY}`,
  ].join('');
}
