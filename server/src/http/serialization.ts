import buildSerializer, { type Schema } from 'fast-json-stringify';
import { z } from 'zod';

/** The serializer writes only the fields that `schema` declares, and does not validate them. */
export function compileSerializer({ schema }: { schema: z.ZodType }): (body: unknown) => string {
    // OpenAPI 3.0 marks a field `nullable`; the `anyOf` of other targets runs a validator per value.
    const jsonSchema = z.toJSONSchema(schema, { target: 'openapi-3.0', unrepresentable: 'any' });
    return buildSerializer(jsonSchema as Schema);
}
