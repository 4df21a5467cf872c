import { upgradeLeaf } from '@/domain/leaves/leaf-upgrade';
import { buildLeaf } from '@/test/leaf-builders';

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

  it('keeps the destination of a train', () => {
    const leaf = buildLeaf({ kind: 'trip', fields: { mode: 'train', destinationName: 'York' } });

    expect(upgradeLeaf(leaf)).toEqual(leaf);
  });
});
