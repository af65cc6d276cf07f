import { type ConversionConfig, type JsonSchema, toJsonSchema } from '@valibot/to-json-schema';
import type * as v from 'valibot';

export const CONVERSION_CONFIG: ConversionConfig = {
  target: 'draft-2020-12',
  typeMode: 'input',
  ignoreActions: ['check', 'partial_check', 'trim', 'to_lower_case', 'to_upper_case'],
  // The only instance schemas are those of a file and of a stream.
  overrideSchema: ({ valibotSchema }) =>
    valibotSchema.type === 'instance' ? { type: 'string', format: 'binary' } : undefined,
  // JSON Schema counts length in code points too.
  overrideAction({ valibotAction, jsonSchema }) {
    if (!('requirement' in valibotAction)) return undefined;
    const limit = Number(valibotAction.requirement);
    if (valibotAction.type === 'max_code_points') return { ...jsonSchema, maxLength: limit };
    if (valibotAction.type === 'min_code_points') return { ...jsonSchema, minLength: limit };
    return undefined;
  },
};

/** Fastify's serializer validates each `anyOf` branch, which the 3.0 `nullable` keyword avoids. */
export function toSerializerSchema(schema: v.GenericSchema): JsonSchema {
  return toJsonSchema(schema, { ...CONVERSION_CONFIG, target: 'openapi-3.0' });
}

interface Property {
  name: string;
  required: boolean;
  schema: JsonSchema;
}

export function listProperties(objectSchema: v.GenericSchema | undefined): Property[] {
  if (!objectSchema) return [];
  const { properties = {}, required = [] } = toJsonSchema(objectSchema, CONVERSION_CONFIG);
  return Object.entries(properties).flatMap(([name, schema]) =>
    typeof schema === 'object' ? [{ name, required: required.includes(name), schema }] : [],
  );
}
