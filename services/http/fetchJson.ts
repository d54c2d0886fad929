import type { z } from 'zod';

import { REQUEST_TIMEOUT_MS } from '../../constants/limits';
import { parseJson } from '../../database/parseJson';

export type RequestFailure = 'offline' | 'timeout' | 'rejected' | 'invalidResponse';

export class RequestError extends Error {
  constructor(
    readonly failure: RequestFailure,
    message: string,
  ) {
    super(message);
    this.name = 'RequestError';
  }
}

interface TextResponse {
  status: number;
  text: string;
}

async function readResponse(url: string, signal: AbortSignal): Promise<TextResponse> {
  const response = await fetch(url, { signal, credentials: 'omit' });
  return { status: response.status, text: await response.text() };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Request aborted')));
  });
}

async function fetchText(url: string, signal?: AbortSignal): Promise<TextResponse> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  try {
    // On Android, Expo's Response.text() never settles after an abort or a dropped connection.
    return await Promise.race([
      readResponse(url, controller.signal),
      rejectOnAbort(controller.signal),
    ]);
  } catch (error) {
    throw new RequestError(
      controller.signal.aborted ? 'timeout' : 'offline',
      `Request failed: ${String(error)}`,
    );
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/**
 * The app's only network call. REQUEST_TIMEOUT_MS covers the response body too.
 *
 * @throws RequestError for every failure.
 */
export async function fetchJson<Body>(
  url: string,
  schema: z.ZodType<Body>,
  signal?: AbortSignal,
): Promise<Body> {
  const { status, text } = await fetchText(url, signal);
  if (status !== 200) throw new RequestError('rejected', `Expected HTTP 200, received ${status}`);
  const body = parseJson(text, schema);
  if (body === null)
    throw new RequestError('invalidResponse', 'Response body does not match the schema');
  return body;
}
