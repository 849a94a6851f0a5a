export {
  defineJob,
  eachTask,
  enqueue,
  insertTasks,
  RetryLater,
  tasksJson,
  wakeAfterCommit,
  type Failure,
  type Job,
  type NewTask,
  type Task,
} from './job';
export { createWorkers, type Sweep } from './workers';
