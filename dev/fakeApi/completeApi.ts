/** Makes each call that `fakedCalls` lacks reject with an error naming it. */
export function completeApi<Calls extends object>(
  fakedCalls: Partial<Calls>,
): Calls {
  return new Proxy(fakedCalls as Calls, {
    get: (target, name) =>
      Reflect.get(target, name) ??
      (() =>
        Promise.reject(
          new Error(`The fake API does not implement ${String(name)}`),
        )),
  });
}
