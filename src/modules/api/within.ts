/** Rejects when `work` has not settled in time. Amplify and Firebase have no time-outs of their own. */
export function within<Result>(ms: number, work: Promise<Result>) {
  return new Promise<Result>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No answer within ${ms} ms`)), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
