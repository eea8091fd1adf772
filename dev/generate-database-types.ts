import { fileURLToPath } from 'node:url';
import { Kysely, PostgresDialect } from 'kysely';
import { generate, PostgresDialect as CodegenDialect } from 'kysely-codegen';
import pg from 'pg';
import { createTemplateDatabase, dropDatabase, getDatabaseUrl } from './databases';

const OUTPUT_URL = new URL(
  '../server/src/infrastructure/database/schema.generated.ts',
  import.meta.url,
);

const databaseName = await createTemplateDatabase();
const pool = new pg.Pool({ connectionString: getDatabaseUrl(databaseName) });
try {
  await generate({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    dialect: new CodegenDialect(),
    outFile: fileURLToPath(OUTPUT_URL),
    camelCase: true,
    includePattern: 'public.*',
    // These match the type parsers in the server's database/connection.ts.
    typeMapping: { timestamptz: 'Instant', date: 'string', int8: 'number', numeric: 'number' },
    customImports: { Instant: './column-types' },
  });
} finally {
  await pool.end();
  await dropDatabase(databaseName);
}
