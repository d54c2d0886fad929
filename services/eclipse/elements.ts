import { BESSELIAN_ELEMENTS, EVENT_IDS, type EventId } from '../../constants/eclipses';
import { MS_PER_HOUR, MS_PER_SECOND, RAD_PER_DEG } from '../../constants/units';

/** Degrees of Earth rotation per second of UT1. */
const SIDEREAL_DEG_PER_S = 1.00273791 / 240;

/** k0 + k1·t + k2·t² + k3·t³ */
interface Cubic {
  k0: number;
  k1: number;
  k2: number;
  k3: number;
}

/** Besselian elements with angles in radians and `mu` referred to the Greenwich meridian. */
export interface PreparedElements {
  /** UTC epoch milliseconds at t = 0. */
  epochMs: number;
  x: Cubic;
  y: Cubic;
  d: Cubic;
  l1: Cubic;
  l2: Cubic;
  mu: Cubic;
  tanF1: number;
  tanF2: number;
}

function createCubic([k0 = 0, k1 = 0, k2 = 0, k3 = 0]: number[], scale = 1): Cubic {
  return { k0: k0 * scale, k1: k1 * scale, k2: k2 * scale, k3: k3 * scale };
}

function prepareElements(eventId: EventId): PreparedElements {
  const elements = BESSELIAN_ELEMENTS[eventId];
  const mu = createCubic(elements.mu, RAD_PER_DEG);
  return {
    epochMs: Date.parse(eventId) + elements.t0 * MS_PER_HOUR - elements.ttMinusUtc * MS_PER_SECOND,
    x: createCubic(elements.x),
    y: createCubic(elements.y),
    d: createCubic(elements.d, RAD_PER_DEG),
    l1: createCubic(elements.l1),
    l2: createCubic(elements.l2),
    mu: { ...mu, k0: mu.k0 - elements.deltaT * SIDEREAL_DEG_PER_S * RAD_PER_DEG },
    tanF1: elements.tanF1,
    tanF2: elements.tanF2,
  };
}

const ELEMENTS_BY_EVENT = new Map(EVENT_IDS.map((eventId) => [eventId, prepareElements(eventId)]));

export function getElements(eventId: EventId): PreparedElements {
  const elements = ELEMENTS_BY_EVENT.get(eventId);
  if (!elements) {
    throw new RangeError(`eventId must be one of ${EVENT_IDS.join(', ')}, received ${eventId}`);
  }
  return elements;
}
