import { openDatabaseAsync } from 'expo-sqlite';

import { createDeviceSqlConnection } from '@/services/sql-connection';

const mockDatabase = {
  closeAsync: jest.fn(),
  execAsync: jest.fn(),
  runAsync: jest.fn(),
  getAllAsync: async () => [{ value: 1 }],
};
const mockRename = jest.fn();
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockDatabase) }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(() => ({ rename: mockRename })),
  Paths: { availableDiskSpace: 1e9 },
}));

beforeEach(() => jest.clearAllMocks());

it('opens nableaf.db once for concurrent statements', async () => {
  const connection = createDeviceSqlConnection();
  await Promise.all([connection.selectRows('SELECT 1'), connection.runStatement('SELECT 2')]);
  expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([['nableaf.db']]);
});

it('opens the database again after a failed attempt', async () => {
  const connection = createDeviceSqlConnection();
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('unable to open'));
  await expect(connection.selectRows('SELECT 1')).rejects.toThrow('unable to open');
  expect(await connection.selectRows('SELECT 1')).toEqual([{ value: 1 }]);
});

it('closes a quarantined database, renames its directory and opens a new one', async () => {
  const connection = createDeviceSqlConnection();
  await connection.selectRows('SELECT 1');
  await connection.quarantineDatabase('damaged');
  await connection.selectRows('SELECT 1');
  expect(mockDatabase.closeAsync).toHaveBeenCalledTimes(1);
  expect(mockRename).toHaveBeenCalledWith('damaged');
  expect(openDatabaseAsync).toHaveBeenCalledTimes(2);
});

it.each([
  ['executeScript', mockDatabase.execAsync],
  ['runStatement', mockDatabase.runAsync],
] as const)('%s reports SQLITE_FULL as storageFull', async (method, nativeCall) => {
  nativeCall.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(createDeviceSqlConnection()[method]('COMMIT')).rejects.toMatchObject({
    code: 'storageFull',
  });
});
