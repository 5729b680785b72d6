import swagger from '@fastify/swagger';
import * as contract from '@pinfolk/contract';
import Fastify from 'fastify';
import {
    createJsonSchemaTransform,
    createJsonSchemaTransformObject,
    serializerCompiler,
    validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../server/package.json' with { type: 'json' };
import { registerApi } from '../../server/src/buildApp';
import { createFakeDependencies } from '../fake-api/fakeDependencies';
import { createMemoryMailer } from '../memoryMailer';

export const OPENAPI_DOCUMENT_URL = new URL('../../docs/openapi.json', import.meta.url);

/** These schemas become components; the others are inlined. */
const schemaRegistry = z
    .registry<{ id?: string }>()
    .add(contract.commentSchema, { id: 'Comment' })
    .add(contract.errorResponseSchema, { id: 'Error' })
    .add(contract.groupSchema, { id: 'Group' })
    .add(contract.mediaItemSchema, { id: 'MediaItem' })
    .add(contract.pinListSchema, { id: 'PinList' })
    .add(contract.postPageSchema, { id: 'PostPage' })
    .add(contract.postSchema, { id: 'Post' })
    .add(contract.profileSchema, { id: 'Profile' })
    .add(contract.timestampSchema, { id: 'Timestamp' })
    .add(contract.userSummarySchema, { id: 'UserSummary' });

const transformRoute = createJsonSchemaTransform({ schemaRegistry });

/** Describes the routes of an app that serves no request, from their contract schemas. */
export async function buildOpenApiDocument(): Promise<object> {
    const dependencies = await createFakeDependencies({
        mailer: createMemoryMailer(),
        geocoder: { searchCities: () => [], findCity: () => null },
    });
    const app = Fastify()
        .setValidatorCompiler(validatorCompiler)
        .setSerializerCompiler(serializerCompiler);
    await app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'Pinfolk API', version: manifest.version },
            components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
        },
        transform(input) {
            const { schema, route } = input;
            const security = route.config?.access === 'public' ? [] : [{ session: [] }];
            const response = {
                ...(schema.response ?? { 200: z.undefined().describe('Content that is not JSON') }),
                default: contract.errorResponseSchema,
            };
            return transformRoute({ ...input, schema: { ...schema, security, response } });
        },
        transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
    });
    await app.register(registerApi, dependencies);

    await app.ready();
    const document = app.swagger();
    await app.close();
    await dependencies.removeFiles();
    return document;
}
