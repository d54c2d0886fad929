import { z } from 'zod';

import { fetchJson } from '../../../services/http/fetchJson';

test('times out after 8 s when the body ignores the abort, as it does on Android', async () => {
  jest.useFakeTimers();
  globalThis.fetch = jest
    .fn()
    .mockResolvedValue({ status: 200, text: () => new Promise(jest.fn()) });
  const handleError = jest.fn();
  fetchJson('http://127.0.0.1/', z.unknown()).catch(handleError);
  await jest.advanceTimersByTimeAsync(8000);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ failure: 'timeout' }));
});
