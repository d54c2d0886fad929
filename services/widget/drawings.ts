/** Reduces eclipse geometry to coloured disks, the one shape that every widget host can draw. */
import { SKY_COLORS } from '../../constants/theme';
import { WIDGET_COLORS, WIDGET_CORONA_EXTENT, WIDGET_SKY_COLORS } from '../../constants/widget';
import { getSkyGeometry, type Milestone, type SkyGeometry } from '../eclipse';
import { getMilestoneGeometry } from '../eclipse/milestoneGeometry';
import type { Observation } from '../places/observation';
import type { WidgetDisk, WidgetDrawing } from './widget';

const SKY_RADIUS = 0.74;
const PARTIAL_SUN_RADIUS = 0.5;
/** The least width of a crescent, in solar radii, so that 99.9% does not look total. */
const MIN_CRESCENT_WIDTH = 0.07;
const MIN_GLYPH_CRESCENT_WIDTH = 0.16;
const GROUND_RADIUS = 4;
const HORIZON_Y = 0.7 * PARTIAL_SUN_RADIUS;
/** An illustration of the night sky, as x, y and radius. */
const STARS = [
  [-0.42, -0.12, 0.016],
  [-0.22, -0.44, 0.024],
  [0.02, -0.06, 0.013],
  [0.24, -0.36, 0.03],
  [0.46, 0.04, 0.018],
] as const;

function createDisk(x: number, y: number, radius: number, color: string): WidgetDisk {
  const roundLength = (length: number) => Number(length.toFixed(3));
  return { x: roundLength(x), y: roundLength(y), radius: roundLength(radius), color };
}

function createMoon({ moonX, moonY, moonRadius }: SkyGeometry, scale: number, color: string) {
  return createDisk(moonX * scale, moonY * scale, moonRadius * scale, color);
}

function createGround(horizonY: number): WidgetDisk {
  return createDisk(0, horizonY + GROUND_RADIUS, GROUND_RADIUS, WIDGET_COLORS.line);
}

/** Moves the Moon outwards until the crescent is at least `minWidth` solar radii wide. */
function widenCrescent(geometry: SkyGeometry, minWidth: number): SkyGeometry {
  const { moonX, moonY, moonRadius } = geometry;
  const scale = Math.max(1, (moonRadius - 1 + minWidth) / Math.hypot(moonX, moonY));
  return { ...geometry, moonX: moonX * scale, moonY: moonY * scale };
}

function createNightDrawing(): WidgetDrawing {
  const sky = createDisk(0, 0, SKY_RADIUS, SKY_COLORS.moon);
  const stars = STARS.map(([x, y, radius]) => createDisk(x, y, radius, WIDGET_COLORS.text));
  return {
    hasCorona: false,
    clipRadius: SKY_RADIUS,
    disks: [sky, ...stars, createGround(HORIZON_Y)],
  };
}

/** The deepest visible moment of the eclipse. */
export function createEclipseDrawing({
  eventId,
  place,
  circumstances,
}: Observation): WidgetDrawing {
  const { status, visiblePeak, isSunUpAtMax } = circumstances;
  const geometry = visiblePeak && getSkyGeometry(eventId, place, visiblePeak.timeMs);
  if (geometry && status === 'total') {
    const moon = createMoon(geometry, 1 / WIDGET_CORONA_EXTENT, SKY_COLORS.moon);
    return { hasCorona: true, clipRadius: 1, disks: [moon] };
  }

  const hasHorizon = !isSunUpAtMax;
  if (hasHorizon && !geometry) return createNightDrawing();

  const skyColor = hasHorizon ? WIDGET_SKY_COLORS.dusk : WIDGET_SKY_COLORS.day;
  const disks = [
    createDisk(0, 0, SKY_RADIUS, skyColor),
    createDisk(0, 0, PARTIAL_SUN_RADIUS, SKY_COLORS.sun),
  ];
  if (geometry) {
    disks.push(
      createMoon(widenCrescent(geometry, MIN_CRESCENT_WIDTH), PARTIAL_SUN_RADIUS, skyColor),
    );
  }
  if (hasHorizon) disks.push(createGround(HORIZON_Y));
  return { hasCorona: false, clipRadius: SKY_RADIUS, disks };
}

function listGlyphDisks({ place, circumstances }: Observation, milestone: Milestone): WidgetDisk[] {
  if (milestone.id === 'sunrise' || milestone.id === 'sunset') {
    const sky = createDisk(0, 0, 1, WIDGET_SKY_COLORS.dusk);
    return [sky, createDisk(0, 0.2, 0.6, SKY_COLORS.sun), createGround(0.2)];
  }
  const { geometry, isTotality, beadAngle } = getMilestoneGeometry(circumstances, place, milestone);
  if (!isTotality) {
    const crescent = widenCrescent(geometry, MIN_GLYPH_CRESCENT_WIDTH);
    return [createDisk(0, 0, 1, SKY_COLORS.sun), createMoon(crescent, 1, WIDGET_COLORS.line)];
  }
  const ring = [createDisk(0, 0, 0.9, SKY_COLORS.sun), createDisk(0, 0, 0.73, SKY_COLORS.moon)];
  if (milestone.id === 'max') return ring;
  const [beadX, beadY] = [0.68 * Math.cos(beadAngle), 0.68 * Math.sin(beadAngle)];
  return [...ring, createDisk(beadX, beadY, 0.32, SKY_COLORS.sun)];
}

export function createMilestoneGlyph(
  observation: Observation,
  milestone: Milestone,
): WidgetDrawing {
  return { hasCorona: false, clipRadius: 1, disks: listGlyphDisks(observation, milestone) };
}
