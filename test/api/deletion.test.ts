import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { startFileServer } from './fixture';
import { createPopulatedFamily } from './route-table';
import { dumpTables } from './table-dump';

const { server, database } = await startFileServer();

const SHARED_TABLES = `catalog_version challenges lessons question_revisions schema_migrations skills
  socket_io_attachments steps subjects textbook_pages textbook_secret textbooks`.split(/\s+/);
/** After a deletion these hold only hashes of tokens and of a network address. */
const ANONYMOUS_TABLES = ['ended_sessions', 'rate_limits'];
const ACCOUNT_TABLES = ['families', 'parent_users', 'password_resets', 'sessions'];

test('deleting a child, then the account, removes their rows from every table and no others', async () => {
  await createPopulatedFamily(server);
  const initialRows = await dumpTables(database);
  const personalTables = Object.keys(initialRows)
    .filter((name) => ![...SHARED_TABLES, ...ANONYMOUS_TABLES].includes(name))
    .sort();
  async function listChangedTables() {
    const rows = await dumpTables(database);
    return personalTables.filter((name) => rows[name].join() !== initialRows[name].join());
  }

  const { api, id, email, childId, password } = await createPopulatedFamily(server);
  expect(await listChangedTables(), 'the family must have a row in every personal table').toEqual(
    personalTables,
  );

  await api.delete(`/children/${childId}`);
  expect(await listChangedTables()).toEqual(ACCOUNT_TABLES);

  expect((await api.sendRequest('DELETE', '/family', { password: 'incorrect' })).status).toBe(403);
  await api.delete('/family', { password });
  expect(await listChangedTables()).toEqual([]);
  expect(JSON.stringify(await dumpTables(database))).not.toMatch(
    new RegExp(`${id}|${hash('sha256', email)}`),
  );
  expect((await api.sendRequest('GET', '/family')).status).toBe(401);
});
