import { upgradeLeaf } from '@/domain/leaves/leaf-upgrade';
import { applyUpdate, findLastUpdate, revertUpdate } from '@/domain/updates/apply-update';
import { buildLeaf, TEST_TIME } from '@/test/leaf-builders';

const STAY = { kind: 'trip', fields: { mode: 'stay', destinationName: 'Hotel Plaka' } } as const;

describe('upgradeLeaf', () => {
  it('moves the property name of a stay to providerName', () => {
    expect(upgradeLeaf(buildLeaf(STAY)).fields).toMatchObject({
      providerName: 'Hotel Plaka',
      destinationName: null,
    });
  });

  it('keeps an edited property name marked as edited', () => {
    const leaf = buildLeaf({ ...STAY, editedFields: ['title', 'destinationName'] });

    expect(upgradeLeaf(leaf).editedFields).toEqual(['title', 'providerName']);
  });

  it('keeps the last update undoable', () => {
    const { now } = TEST_TIME;
    const changes = [{ fieldName: 'gate', previousValue: 'B22', value: 'B31' }];
    const flight = buildLeaf({ kind: 'trip', fields: { gate: 'B31' } });

    const leaf = upgradeLeaf({ ...flight, lastUpdate: { capturedAt: now + 1, changes } });

    expect(revertUpdate(leaf, findLastUpdate(leaf)!.imagePath, now).fields).toMatchObject({
      gate: 'B22',
    });
  });

  it.each([
    ['a later screenshot set', { fieldCapturedAt: { gate: TEST_TIME.now + 2 } }],
    ['the user edited', { editedFields: ['gate'], lastOpenedAt: TEST_TIME.now + 2 }],
  ])('keeps a value that %s against an older capture', (_source, history) => {
    const leaf = upgradeLeaf({
      ...buildLeaf({ kind: 'trip', fields: { gate: 'B31' } }),
      ...history,
    });
    const older = buildLeaf({
      kind: 'trip',
      fields: { gate: 'A1' },
      capturedAt: TEST_TIME.now + 1,
    });

    expect(applyUpdate(leaf, older, TEST_TIME.now).fields).toMatchObject({ gate: 'B31' });
  });

  it('keeps the destination of a train', () => {
    const leaf = buildLeaf({ kind: 'trip', fields: { mode: 'train', destinationName: 'York' } });

    expect(upgradeLeaf(leaf)).toEqual(leaf);
  });
});
