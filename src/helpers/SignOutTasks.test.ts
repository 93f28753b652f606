import { SignOutTasks } from './SignOutTasks';

let tasks: SignOutTasks;
let completedNames: string[];

beforeEach(() => {
  jest.useFakeTimers();
  tasks = new SignOutTasks();
  completedNames = [];
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function addNamedTask(name: string) {
  return tasks.addTask(async () => {
    completedNames.push(name);
  });
}

it('runs the other tasks when one rejects', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  tasks.addTask(() => Promise.reject(new Error('task failed')));
  addNamedTask('second');

  await tasks.runTasks();

  expect(completedNames).toEqual(['second']);
});

it('skips a task that was removed', async () => {
  const removeTask = addNamedTask('removed');
  removeTask();

  await tasks.runTasks();

  expect(completedNames).toEqual([]);
});

it('resolves after 3 s when a task never settles', async () => {
  tasks.addTask(() => new Promise(() => undefined));

  const result = tasks.runTasks();
  jest.advanceTimersByTime(3000);

  await expect(result).resolves.toBeUndefined();
});
