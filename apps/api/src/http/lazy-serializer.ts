import buildSerializer, { type Schema } from 'fast-json-stringify';

/** Compiles on a route's first response. Fastify would compile every route before it listens. */
export function createLazySerializer({ schema }: { schema: Schema }) {
  let serialize: ((body: unknown) => string) | undefined;
  return (body: unknown): string => {
    serialize ??= buildSerializer(schema);
    return serialize(body);
  };
}
