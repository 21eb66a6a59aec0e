import { createQueryClient } from '../../stores/queryClient';
import { TimeoutError } from '../../utils/errors';

const createError = (code) => Object.assign(new Error(code), { code });

test.each([
  ['a dropped call is tried again once', createError('functions/internal'), 2],
  ['a dropped read is tried again once', createError('unavailable'), 2],
  ['a refusal is not tried again', createError('permission-denied'), 1],
  ['a timeout is not tried again', new TimeoutError(1), 1],
])('%s', async (_, error, expectedCallCount) => {
  const queryFn = jest.fn().mockRejectedValue(error);

  const result = createQueryClient().fetchQuery({
    queryKey: ['key'],
    queryFn,
    retryDelay: 0,
    gcTime: 0,
  });

  await expect(result).rejects.toBe(error);
  expect(queryFn).toHaveBeenCalledTimes(expectedCallCount);
});
