type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

/** Delays the next call of a method, and its effect, until the returned function is called. */
export function stallNextCall<Name extends string>(
  service: Record<NoInfer<Name>, AsyncMethod>,
  methodName: Name,
): () => void {
  const method = service[methodName];
  const { promise, resolve } = Promise.withResolvers<void>();
  service[methodName] = async (...parameters) => {
    service[methodName] = method;
    await promise;
    return method(...parameters);
  };
  return resolve;
}
