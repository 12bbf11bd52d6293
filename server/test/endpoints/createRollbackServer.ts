import { CompiledQuery, Kysely, PostgresDialect, PostgresDriver, type DatabaseConnection, type Driver } from 'kysely';
import type pg from 'pg';
import { LocalApi } from '../../dev/LocalApi';
import { camelCasePlugin } from '../../src/db/Database';
import type { DB } from '../../src/db/schema';
import type { TestServer } from '../createTestServer';

class RollbackDriver extends PostgresDriver {
  override async commitTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('SET CONSTRAINTS ALL IMMEDIATE; ROLLBACK'));
  }
}

class RollbackDialect extends PostgresDialect {
  constructor(private readonly pool: pg.Pool) {
    super({ pool });
  }

  override createDriver(): Driver {
    return new RollbackDriver({ pool: this.pool });
  }
}

function createQueryBuilder(pool: pg.Pool): Kysely<DB> {
  return new Kysely<DB>({ dialect: new RollbackDialect(pool), plugins: [camelCasePlugin] });
}

/** Returns an instance on the same database that rolls each transaction back, so every request finds the same data. */
export function createRollbackServer({ dependencies, inbox }: TestServer): LocalApi {
  const { database } = dependencies;
  const queryBuilders = {
    owner: createQueryBuilder(database.ownerPool),
    member: createQueryBuilder(database.memberPool),
  };
  return new LocalApi({ ...dependencies, database: { ...database, ...queryBuilders } }, inbox);
}
