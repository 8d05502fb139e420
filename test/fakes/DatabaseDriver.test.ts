import { createFakeDatabaseDriver } from './DatabaseDriver';

describe('the fake database driver', () => {
  it('returns rows by column name', async () => {
    const database = await createFakeDatabaseDriver().open(0);

    const rows = database.execute("\n  SELECT ? AS amount, 'µg' AS unit;\n", [500]);

    expect(rows).toEqual([{ amount: 500, unit: 'µg' }]);
  });

  it('keeps the data for a second open', async () => {
    const driver = createFakeDatabaseDriver();
    (await driver.open(0)).execute('PRAGMA user_version = 3');

    const database = await driver.open(0);

    expect(database.execute('PRAGMA user_version')).toEqual([{ user_version: 3 }]);
  });

  it('starts with foreign keys off', async () => {
    const database = await createFakeDatabaseDriver().open(0);

    expect(database.execute('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 0 }]);
  });

  it('rejects a second statement', async () => {
    const database = await createFakeDatabaseDriver().open(0);

    expect(() => database.execute('SELECT 1; SELECT 2')).toThrow('one statement');
  });

  it.each([undefined, true, new Date(0), NaN])('rejects the parameter %p', async value => {
    const database = await createFakeDatabaseDriver().open(0);

    expect(() => database.execute('SELECT ?', [value])).toThrow('parameters[0]');
  });

  it.each(['floor', 'CEIL', 'sqrt'])('lacks the function %s', async name => {
    const database = await createFakeDatabaseDriver().open(0);

    expect(() => database.execute(`SELECT ${name}(1.5)`)).toThrow('no such function');
  });
});
