import Fastify, { LogController } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { registerActivityRoutes } from './activity/activityRoutes';
import { registerAccessControl } from './auth/accessControl';
import { registerAuthRoutes } from './auth/authRoutes';
import { registerCommentRoutes } from './comments/commentRoutes';
import type { AppDependencies } from './dependencies';
import { NotFoundError } from './errors';
import { registerExportRoutes } from './export/exportRoutes';
import { registerBlockRoutes } from './friends/blockRoutes';
import { registerFriendRoutes } from './friends/friendRoutes';
import { registerInviteRoutes } from './friends/inviteRoutes';
import { registerGeoRoutes } from './geo/geoRoutes';
import { registerGroupRoutes } from './groups/groupRoutes';
import { registerHealthRoutes } from './health/healthRoutes';
import type { App } from './http/app';
import { formatValidationError, handleError } from './http/errorHandler';
import { registerResponseHeaders } from './http/headers';
import { createLoggerOptions, logResponse } from './http/logging';
import { compileSerializer } from './http/serialization';
import { registerLikeRoutes } from './likes/likeRoutes';
import { registerMediaRoutes } from './media/mediaRoutes';
import { registerFeedRoutes } from './posts/feedRoutes';
import { registerMapRoutes } from './posts/mapRoutes';
import { registerPostRoutes } from './posts/postRoutes';
import { registerReportRoutes } from './reports/reportRoutes';
import { registerUserRoutes } from './users/userRoutes';

const MAX_JSON_BODY_BYTES = 64 * 1024;
/** Fits a percent-encoded `cityKey`. */
const MAX_PARAMETER_LENGTH = 2_000;
/** Limits inactivity, not total duration, so that a slow upload completes. */
const SOCKET_IDLE_TIMEOUT_MS = 120_000;

export async function registerApi(app: App, dependencies: AppDependencies): Promise<void> {
    await registerAccessControl(app, dependencies);
    registerHealthRoutes(app, dependencies);
    registerAuthRoutes(app, dependencies);
    registerUserRoutes(app, dependencies);
    registerInviteRoutes(app, dependencies);
    registerFriendRoutes(app, dependencies);
    registerBlockRoutes(app, dependencies);
    registerGroupRoutes(app, dependencies);
    registerMediaRoutes(app, dependencies);
    registerGeoRoutes(app, dependencies);
    registerPostRoutes(app, dependencies);
    registerFeedRoutes(app, dependencies);
    registerMapRoutes(app, dependencies);
    registerLikeRoutes(app, dependencies);
    registerCommentRoutes(app, dependencies);
    registerActivityRoutes(app, dependencies);
    registerReportRoutes(app, dependencies);
    registerExportRoutes(app, dependencies);
}

/** Routes are added when the app starts, so a caller's `onRoute` hook sees all of them. */
export function buildApp(dependencies: AppDependencies): App {
    const { settings, logStream } = dependencies;
    const app = Fastify({
        bodyLimit: MAX_JSON_BODY_BYTES,
        connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
        frameworkErrors: handleError,
        logController: new LogController({ disableRequestLogging: true }),
        logger: createLoggerOptions(logStream),
        return503OnClosing: false,
        routerOptions: { maxParamLength: MAX_PARAMETER_LENGTH },
        schemaErrorFormatter: formatValidationError,
        trustProxy: settings.trustedProxies,
    }).withTypeProvider<ZodTypeProvider>();

    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(compileSerializer);
    app.setErrorHandler(handleError);
    app.setNotFoundHandler(() => {
        throw new NotFoundError('route');
    });
    app.addHook('onResponse', logResponse);
    registerResponseHeaders(app);

    app.register(registerApi, dependencies);
    return app;
}
