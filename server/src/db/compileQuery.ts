import {
    CamelCasePlugin,
    DummyDriver,
    Kysely,
    PostgresAdapter,
    PostgresIntrospector,
    PostgresQueryCompiler,
    sql,
    type Compilable,
    type CompiledQuery,
    type RawBuilder,
} from 'kysely';
import type { Tables } from './tables';

export const camelCasePlugin = new CamelCasePlugin({ maintainNestedObjectKeys: true });

/** Builds queries and cannot execute them. */
export const queryBuilder = new Kysely<Tables>({
    dialect: {
        createAdapter: () => new PostgresAdapter(),
        createDriver: () => new DummyDriver(),
        createIntrospector: (db) => new PostgresIntrospector(db),
        createQueryCompiler: () => new PostgresQueryCompiler(),
    },
    plugins: [camelCasePlugin],
});

/** Returns the SQL parameter that will hold `values[name]`. */
export type Bind<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

class Placeholder {
    constructor(readonly name: PropertyKey) {}
}

/**
 * Compiles a query once and returns a function that fills in its parameters. Building a query
 * takes about as long as PostgreSQL takes to execute it, so frequent reads use this.
 */
export function compileQuery<Values, Row>(
    buildQuery: (bind: Bind<Values>) => Compilable<Row>,
): (values: Values) => CompiledQuery<Row> {
    const query = buildQuery((name) => sql`${new Placeholder(name)}`).compile();
    return (values) => ({
        ...query,
        parameters: query.parameters.map((parameter) =>
            parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
        ),
    });
}
