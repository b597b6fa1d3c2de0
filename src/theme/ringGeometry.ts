export interface RingGeometry {
  size: number;
  strokeWidth: number;
  segmentCount: number;
}

/** The visible gap between two round caps, as a fraction of the stroke width. */
const GAP_RATIO = 0.4;

/** Returns the SVG path of segment `index`, counted clockwise from the top. */
export function buildSegmentPath(
  { size, strokeWidth, segmentCount }: RingGeometry,
  index: number,
): string {
  const radius = (size - strokeWidth) / 2;
  const segmentAngle = (2 * Math.PI) / segmentCount;
  const insetAngle = (strokeWidth * (1 + GAP_RATIO)) / 2 / radius;
  const formatPoint = (angle: number): string =>
    `${size / 2 + radius * Math.sin(angle)} ${size / 2 - radius * Math.cos(angle)}`;

  const start = formatPoint(index * segmentAngle + insetAngle);
  const end = formatPoint((index + 1) * segmentAngle - insetAngle);
  const largeArcFlag = segmentCount === 1 ? 1 : 0;
  return `M ${start} A ${radius} ${radius} 0 ${largeArcFlag} 1 ${end}`;
}
