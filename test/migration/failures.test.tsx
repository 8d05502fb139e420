import { act, render, screen } from '@testing-library/react-native';

import { App } from '../../src/app/App';
import { createAppRuntime } from '../../src/app/createAppRuntime';
import { readAllData } from '../support/backup';
import { pressButton } from '../support/controls';
import { overwritePage, readDatabaseFile } from '../support/databaseFile';
import { TestApp } from '../support/TestApp';
import { createSchema1Device } from './schema1Device';

// The first `beforeAll` runs the migration once for each of its statements.
jest.setTimeout(180_000);

async function failStatements(services, shouldFail) {
  const connection = await services.databaseDriver.open(0);
  const { execute } = connection;
  return jest.spyOn(connection, 'execute').mockImplementation((sql, parameters) => {
    if (shouldFail(sql)) {
      throw new Error('database or disk is full');
    }
    return execute(sql, parameters);
  });
}

describe('a migration that fails at each of its statements in turn', () => {
  const violatingStatements = [];
  let referenceApp;
  let services;

  beforeAll(async () => {
    const referenceServices = await createSchema1Device();
    const referenceSpy = await failStatements(referenceServices, () => false);
    referenceApp = await TestApp.startWithServices(referenceServices);
    const statements = referenceSpy.mock.calls.map(([sql]) => sql);
    services = await createSchema1Device();
    const originalFile = Buffer.from(readDatabaseFile(services));

    for (let failingIndex = 0; failingIndex <= statements.indexOf('COMMIT'); failingIndex += 1) {
      const executeSpy = await failStatements(
        services,
        () => executeSpy.mock.calls.length - 1 === failingIndex,
      );
      const [result] = await Promise.allSettled([TestApp.startWithServices(services)]);
      executeSpy.mockRestore();
      if (result.status !== 'rejected' || !originalFile.equals(readDatabaseFile(services))) {
        violatingStatements.push(statements[failingIndex]);
      }
    }
  });

  it('leaves the file unchanged', () => {
    expect(violatingStatements).toEqual([]);
  });

  it('gives the same data when it runs again', async () => {
    const app = await TestApp.startWithServices(services);

    expect(await readAllData(app)).toEqual(await readAllData(referenceApp));
  });
});

describe('the screen after a failed migration', () => {
  let runtime;

  beforeEach(async () => {
    const services = await createSchema1Device();
    const executeSpy = await failStatements(services, sql => sql === 'COMMIT');
    runtime = createAppRuntime(services);
    render(<App runtime={runtime} />);
    await act(() => Promise.allSettled([runtime.getContext()]));
    executeSpy.mockRestore();
  });

  it('says that the update is unfinished', () => {
    expect(screen.getByRole('heading', { name: 'The update isn’t finished' })).toBeVisible();
  });

  it('opens Today after a retry', async () => {
    await pressButton('Try again');
    await act(runtime.getContext);

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });
});

it('reports damage that the migration meets', async () => {
  const services = await createSchema1Device();
  await overwritePage(services, 'dose_events');

  const app = await TestApp.startWithServices(services);

  expect(app.context.store.getState().databaseStatus.status).toBe('damaged');
});
