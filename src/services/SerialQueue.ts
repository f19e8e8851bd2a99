/** Runs async tasks one at a time, in the order of the calls. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // The caller handles a rejection; it must not stop later tasks.
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
