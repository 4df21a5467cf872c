import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { deleteLeafRow, upsertLeaf } from '@/database/leaf-repository';
import type { Leaf } from '@/domain/leaves/leaf';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, type TestContext } from '@/test/create-test-context';
import { createTestServices } from '@/test/create-test-services';
import { createNodeSqlConnection } from '@/test/node-sql-connection';

// Only the index holds the word in lower case.
const WORD = 'XYZZYPLUGH';
// FTS5 omits the start that a word shares with the word before it.
const INDEXED_SUFFIX = 'zyplugh';

describe('the bytes of the database file', () => {
  let directory: string;
  let context: TestContext;
  let leaf: Leaf;

  beforeEach(async () => {
    directory = mkdtempSync(path.join(tmpdir(), 'nableaf-index-'));
    const sqlConnection = createNodeSqlConnection(path.join(directory, 'test.db'));
    context = await createTestContext({}, { ...createTestServices(), sqlConnection });
    leaf = await addLeaf(context, { kind: 'note', title: 'Shed', lines: ['Shed', WORD] });
    await addLeaf(context, { kind: 'note', title: 'Unrelated' });
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  async function hasIndexedWord(): Promise<boolean> {
    await context.database.executeScript('PRAGMA wal_checkpoint(TRUNCATE)');
    return readFileSync(path.join(directory, 'test.db')).includes(INDEXED_SUFFIX);
  }

  it('hold the indexed words of a leaf', async () => {
    expect(await hasIndexedWord()).toBe(true);
  });

  it('hold no indexed word of a deleted leaf', async () => {
    await deleteLeafRow(context.database, leaf.id);

    expect(await hasIndexedWord()).toBe(false);
  });

  it('hold no indexed word of a leaf that became sensitive', async () => {
    await upsertLeaf(context.database, { ...leaf, isSensitive: true, visibleLabel: 'Shed' });

    expect(await hasIndexedWord()).toBe(false);
  });
});
