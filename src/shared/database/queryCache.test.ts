import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient, invalidateScope } from './queryCache';

it('reads again when a write follows the start of a query’s first read', async () => {
  const queryClient = createQueryClient();
  let storedValue = 'before';
  new QueryObserver(queryClient, { queryKey: ['doses'], queryFn: () => storedValue }).subscribe(
    jest.fn(),
  );

  storedValue = 'after';
  await invalidateScope(queryClient, 'doses');

  expect(queryClient.getQueryData(['doses'])).toBe('after');
});
