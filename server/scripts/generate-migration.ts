// Usage: npm run migration:generate -- add-something
// Applies the existing migrations to the scratch database in DATABASE_URL, then writes the
// difference between that schema and the entities as a new migration.
import { writeFile } from 'node:fs/promises';

import { createDataSource } from '../src/db/data-source';

function toPascalCase(kebabName: string): string {
  return kebabName.replace(/(?:^|-)(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

function renderStatements(statements: { query: string }[]): string {
  return statements
    .map(({ query }) =>
      query.startsWith('CREATE TABLE')
        ? query.replace(/(?<=^[^(]*\()|(?<=,) (?="\w+" \w|CONSTRAINT)/g, '\n      ')
        : query,
    )
    .map((query) => `    await queryRunner.query(\`${query.trim()}\`);`)
    .join('\n');
}

const [migrationName] = process.argv.slice(2);
const databaseUrl = process.env.DATABASE_URL;
if (!migrationName || !databaseUrl) {
  throw new Error('Expected a kebab-case migration name as the argument, and DATABASE_URL.');
}

const dataSource = await createDataSource(databaseUrl).initialize();
await dataSource.runMigrations();
const { upQueries, downQueries } = await dataSource.driver.createSchemaBuilder().log();
await dataSource.destroy();
if (upQueries.length === 0) throw new Error('The entities match the existing migrations.');

const timestamp = Date.now();
const fileUrl = new URL(`../src/db/migrations/${timestamp}-${migrationName}.ts`, import.meta.url);
await writeFile(
  fileUrl,
  `import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ${toPascalCase(migrationName)}${timestamp} implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
${renderStatements(upQueries)}
  }

  async down(queryRunner: QueryRunner): Promise<void> {
${renderStatements(downQueries.toReversed())}
  }
}
`,
);
console.log(`Wrote ${fileUrl.pathname}. Review it and add it to migrations/index.ts.`);
