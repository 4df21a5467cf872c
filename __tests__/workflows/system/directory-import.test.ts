import { hash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DAY_MS } from '@/domain/time/duration';
import { addScreenshot } from '@/test/add-screenshot';
import {
  createTestContext,
  PRO_SETTINGS,
  restartContext,
  type TestContext,
} from '@/test/create-test-context';
import { takeLoggedOperations } from '@/test/test-logger';
import { deleteLeaves } from '@/workflows/leaves/delete-leaf';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';
import { scanWatchedDirectory } from '@/workflows/system/directory-import';

let directory: string;
let context: TestContext;

/** Lists the real directory, and mirrors each file's current bytes into the fake file store. */
async function listFiles() {
  return fs.readdirSync(directory).map((name) => {
    const uri = path.join(directory, name);
    context.services.fileStore.writeFile(uri, fs.readFileSync(uri));
    const { size, mtime } = fs.statSync(uri);
    return { uri, name, size, modifiedAt: mtime.getTime() };
  });
}

function createImageBytes(): Uint8Array {
  const { uri } = addScreenshot(context.services, { lines: ['Paint colour ideas'] });
  return context.services.fileStore.readFile(uri);
}

function writeFile(name: string, bytes = createImageBytes()): string {
  const filePath = path.join(directory, name);
  fs.writeFileSync(filePath, bytes);
  return filePath;
}

async function scanDirectory() {
  await Promise.all([scanWatchedDirectory(context), jest.runAllTimersAsync()]);
  return listActiveSummaries(context);
}

beforeEach(async () => {
  directory = fs.mkdtempSync(path.join(tmpdir(), 'nableaf-watched-'));
  const watchedDirectory = {
    name: 'Desktop',
    bookmark: directory,
    selectedAt: fs.statSync(directory).mtimeMs - DAY_MS,
  };
  context = await createTestContext({ ...PRO_SETTINGS, watchedDirectory });
  const { fileStore, system } = context.services;
  system.directoryWatcher.listFiles = listFiles;
  // The fake's own digest waits for a worker thread, which fake timers would overtake.
  fileStore.computeHash = async (uri) => hash('sha256', fileStore.readFile(uri));
});

afterEach(() => {
  jest.restoreAllMocks();
  fs.rmSync(directory, { recursive: true });
});

test('imports each image once across scans', async () => {
  writeFile('first.png');
  await scanDirectory();
  writeFile('second.JPG');

  expect(await scanDirectory()).toHaveLength(2);
});

test('does not import a renamed file again', async () => {
  const filePath = writeFile('first.png');
  await scanDirectory();

  fs.renameSync(filePath, path.join(directory, 'renamed.png'));

  expect(await scanDirectory()).toHaveLength(1);
});

test('imports only the files added while the app was closed after a restart', async () => {
  writeFile('first.png');
  await scanDirectory();

  writeFile('second.png');
  context = await restartContext(context);

  expect(await scanDirectory()).toHaveLength(2);
});

test('does not import the file of a deleted leaf after a restart', async () => {
  writeFile('first.png');
  const [leaf] = await scanDirectory();

  await deleteLeaves(context, [leaf.id]);
  context = await restartContext(context);

  expect(await scanDirectory()).toEqual([]);
});

test('does not read a file until it stops growing', async () => {
  const readBytes = jest.spyOn(context.services.fileStore, 'readBytes');
  const bytes = createImageBytes();
  const filePath = writeFile('large.png', bytes.subarray(0, 40));
  setTimeout(() => fs.appendFileSync(filePath, bytes.subarray(40, 80)), 700);
  setTimeout(() => fs.appendFileSync(filePath, bytes.subarray(80)), 1400);

  const scan = scanWatchedDirectory(context);
  await jest.advanceTimersByTimeAsync(2000);
  expect(readBytes).not.toHaveBeenCalled();
  await Promise.all([scan, jest.runAllTimersAsync()]);

  expect(await listActiveSummaries(context)).toMatchObject([{ title: 'Paint colour ideas' }]);
});

test.each(['.Screenshot.png', 'notes.txt', 'image.png.download'])('ignores %s', async (name) => {
  writeFile(name);

  expect(await scanDirectory()).toEqual([]);
});

test('ignores a file that predates the selection of the directory', async () => {
  fs.utimesSync(writeFile('old.png'), 0, 0);

  expect(await scanDirectory()).toEqual([]);
});

test('imports the other files when one is not an image', async () => {
  writeFile('a-corrupt.png', Buffer.from('not an image'));
  writeFile('b-valid.png');

  expect(await scanDirectory()).toHaveLength(1);
  expect(takeLoggedOperations()).toEqual(['importWatchedFile']);
});

test('retries a file once storage is available', async () => {
  writeFile('first.png');
  context.services.fileStore.availableBytes = 0;
  expect(await scanDirectory()).toEqual([]);

  context.services.fileStore.availableBytes = Infinity;

  expect(await scanDirectory()).toHaveLength(1);
  expect(takeLoggedOperations()).toEqual(['importWatchedFile']);
});

test('imports nothing after a lapse', async () => {
  context.updateSettings({ isPro: false });
  writeFile('first.png');

  expect(await scanDirectory()).toEqual([]);
});
