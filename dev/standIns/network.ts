import { REQUEST_TIMEOUT_MS } from '../../constants/limits';
import { RequestError, type RequestFailure } from '../../services/http/fetchJson';
import { createDevStore } from '../devStore';

export const NETWORK_MODES = [
  'normal',
  'slow',
  'timeout',
  'failing',
  'invalid',
  'offline',
  'live',
] as const;

type NetworkMode = (typeof NETWORK_MODES)[number];

const SIMULATIONS: Record<
  Exclude<NetworkMode, 'live'>,
  { latencyMs: number; failure?: RequestFailure }
> = {
  normal: { latencyMs: 100 },
  slow: { latencyMs: 5000 },
  timeout: { latencyMs: REQUEST_TIMEOUT_MS, failure: 'timeout' },
  failing: { latencyMs: 100, failure: 'rejected' },
  invalid: { latencyMs: 100, failure: 'invalidResponse' },
  offline: { latencyMs: 0, failure: 'offline' },
};

export const networkStore = createDevStore<{ mode: NetworkMode }>('network', { mode: 'normal' });

/** Answers a request as the panel's network mode dictates. Only `live` reaches the network. */
export async function simulateRequest<Result>(
  getSampleResult: () => Result,
  fetchLiveResult: () => Promise<Result>,
): Promise<Result> {
  const { mode } = networkStore.getState();
  if (mode === 'live') return fetchLiveResult();
  const { latencyMs, failure } = SIMULATIONS[mode];
  await new Promise((resolve) => setTimeout(resolve, latencyMs));
  if (failure) throw new RequestError(failure, `Simulated failure for network mode ${mode}`);
  return getSampleResult();
}
