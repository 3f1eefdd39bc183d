import { openSqlJsDatabase } from '@dev/fakes/sql-js-database';
import { prepareDatabase } from './prepare-database';

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first')";

test('applies only the migrations that are pending', async () => {
  const database = await openSqlJsDatabase();
  prepareDatabase(database, [CREATE_NOTES]);

  prepareDatabase(database, [CREATE_NOTES, "INSERT INTO notes VALUES ('second')"]);

  expect(database.getAllSync('SELECT text FROM notes', [])).toEqual([{ text: 'first' }, { text: 'second' }]);
});

test('rolls a failed migration back', async () => {
  const database = await openSqlJsDatabase();

  expect(() => prepareDatabase(database, [CREATE_NOTES, 'DELETE FROM notes; INVALID SQL'])).toThrow(
    'syntax error',
  );

  expect(database.getAllSync('SELECT text FROM notes', [])).toEqual([{ text: 'first' }]);
});

test('rejects a database from a newer version', async () => {
  const database = await openSqlJsDatabase();
  prepareDatabase(database, [CREATE_NOTES]);

  expect(() => prepareDatabase(database, [])).toThrow('Database version 1 is newer than supported version 0');
});
