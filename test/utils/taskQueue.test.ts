import { createTaskQueue } from '../../src/utils/taskQueue';

describe('createTaskQueue', () => {
  const failTask = () => Promise.reject(new Error('task failed'));

  it('starts a task after the previous one has finished', async () => {
    const enqueueTask = createTaskQueue();
    const events = [];

    enqueueTask(async () => {
      await new Promise((resolve) => setTimeout(resolve, 0));
      events.push('first finished');
    });
    await enqueueTask(async () => events.push('second started'));

    expect(events).toEqual(['first finished', 'second started']);
  });

  it('rejects with the error of the task', async () => {
    await expect(createTaskQueue()(failTask)).rejects.toThrow('task failed');
  });

  it('continues after a failed task', async () => {
    const enqueueTask = createTaskQueue();

    enqueueTask(failTask);

    await expect(enqueueTask(async () => 'result')).resolves.toBe('result');
  });
});
