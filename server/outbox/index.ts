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
} from './job';
export { createWorkers, type Sweep } from './workers';
