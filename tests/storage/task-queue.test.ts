import { setImmediate } from 'node:timers/promises';

import { createTaskQueue } from '@/storage/task-queue';

test('a task waits for a slower, earlier one', async () => {
  const enqueueTask = createTaskQueue();
  const completedTasks = [];

  void enqueueTask(() => setImmediate().then(() => completedTasks.push('first')));
  await enqueueTask(async () => completedTasks.push('second'));

  expect(completedTasks).toEqual(['first', 'second']);
});

test('a rejection reaches only its own caller', async () => {
  const enqueueTask = createTaskQueue();

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('Write failed'))),
    enqueueTask(async () => 'saved'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'saved' }]);
});
