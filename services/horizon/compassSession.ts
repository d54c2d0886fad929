import type { AppServices } from '../appServices';
import type { Coordinates } from '../geo/sphere';
import type { CompassQuality } from '../orientation/orientation';
import { getAim, type Aim } from './aim';
import { getDeclinationDeg } from './declination';

const SAMPLE_TIMEOUT_MS = 1500;

export type CompassStatus =
  'calibrated' | 'uncalibrated' | 'timedOut' | 'unavailable' | 'locationDenied';

export type CompassServices = Pick<AppServices, 'clock' | 'location' | 'orientation'>;

interface CompassListeners {
  /** Called on change only. */
  onStatus: (status: CompassStatus) => void;
  /** Called for every sample while the status is `calibrated` or `uncalibrated`. */
  onAim: (aim: Aim) => void;
}

/** Asks for the location permission only on a device that has the sensors. */
async function findBlockingStatus({
  location,
  orientation,
}: CompassServices): Promise<CompassStatus | null> {
  if (!(await orientation.isAvailable())) return 'unavailable';
  let permission = await location.getPermission();
  if (permission === 'undetermined') permission = await location.requestPermission();
  return permission === 'granted' ? null : 'locationDenied';
}

/**
 * Starts the sensors and returns a function that stops them. The declination is that of
 * `initialPosition` until the device reports its own.
 */
export function startCompassSession(
  services: CompassServices,
  initialPosition: Coordinates,
  { onStatus, onAim }: CompassListeners,
): () => void {
  const { clock, location, orientation } = services;
  const cleanups: (() => void)[] = [];
  let isStopped = false;
  let status: CompassStatus | null = null;
  let quality: CompassQuality = 'calibrated';
  let hasRecentSample = false;
  let declinationDeg = getDeclinationDeg(initialPosition, clock.getTimeMs());

  function setStatus(nextStatus: CompassStatus): void {
    if (isStopped || nextStatus === status) return;
    status = nextStatus;
    onStatus(status);
  }

  function startSampling(): void {
    const sampleTimer = setInterval(() => {
      if (!hasRecentSample) setStatus('timedOut');
      hasRecentSample = false;
    }, SAMPLE_TIMEOUT_MS);
    const stopAttitude = orientation.watchAttitude((attitude) => {
      hasRecentSample = true;
      if (quality !== 'failed') onAim(getAim(attitude, declinationDeg));
      setStatus(quality === 'failed' ? 'unavailable' : quality);
    });
    cleanups.push(stopAttitude, () => clearInterval(sampleTimer));
  }

  async function updateDeclination(): Promise<void> {
    const position = await location.getCurrentFix().catch(() => initialPosition);
    declinationDeg = getDeclinationDeg(position, clock.getTimeMs());
  }

  async function startSensors(): Promise<void> {
    const blockingStatus = await findBlockingStatus(services);
    if (isStopped) return;
    if (blockingStatus) return setStatus(blockingStatus);

    const stopQuality = await orientation.watchCompassQuality((nextQuality) => {
      quality = nextQuality;
    });
    if (isStopped) return stopQuality();
    cleanups.push(stopQuality);
    startSampling();
    await updateDeclination();
  }

  startSensors().catch(() => setStatus('unavailable'));
  return () => {
    isStopped = true;
    cleanups.forEach((cleanup) => cleanup());
  };
}
