import { listScreenshots } from '@/services/screenshot-query';

type TimeField = 'creationTime' | 'modificationTime';
interface Image extends Record<TimeField, number | null> {
  id: string;
  directory: string;
  filename: string;
}

let mockImages: Image[] = [];

function mockCreateQuery() {
  let images = [...mockImages];
  function setImages(matchingImages: Image[]) {
    images = matchingImages;
    return query;
  }
  const query: object = {
    eq: () => query,
    album: ({ id }: { id: string }) => setImages(images.filter((image) => image.directory === id)),
    gte: (key: TimeField, time: number) =>
      setImages(images.filter((image) => (image[key] ?? 0) >= time)),
    orderBy: ({ key }: { key: TimeField }) =>
      setImages(images.sort((first, second) => (second[key] ?? 0) - (first[key] ?? 0))),
    limit: (count: number) => setImages(images.slice(0, count)),
    exeForMetadata: async () => images,
  };
  return query;
}

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-media-library', () => ({
  AssetField: { CREATION_TIME: 'creationTime', MODIFICATION_TIME: 'modificationTime' },
  MediaType: {},
  Query: jest.fn(() => mockCreateQuery()),
  Album: Object.assign(
    jest.fn((id: string) => ({ id })),
    {
      getAlbumsMetadata: async () =>
        mockImages.map(({ directory }) => ({ id: directory, title: directory.split('/').at(-1) })),
    },
  ),
}));

function createImage(id: string, time: number, overrides: Partial<Image> = {}): Image {
  return {
    id,
    directory: 'Pictures/Screenshots',
    filename: `${id}.png`,
    creationTime: time,
    modificationTime: time,
    ...overrides,
  };
}

async function listIds(query = {}) {
  return (await listScreenshots(query)).map(({ id }) => id);
}

describe('listScreenshots on Android', () => {
  it('merges every screenshot album, newest first and without duplicates', async () => {
    mockImages = [
      createImage('oldest', 1),
      createImage('samsung', 2, { directory: 'DCIM/Screenshots' }),
      createImage('newest', 3),
      createImage('photo', 4, { directory: 'DCIM/Camera' }),
    ];
    expect(await listIds()).toEqual(['newest', 'samsung', 'oldest']);
  });

  it('uses the modification time when the creation time is null', async () => {
    mockImages = [createImage('dated', 1), createImage('undated', 2, { creationTime: null })];
    expect(await listScreenshots({ limit: 1 })).toEqual([{ id: 'undated', capturedAt: 2 }]);
  });

  it('does not rank an edited old screenshot as the newest', async () => {
    mockImages = [createImage('edited', 1, { modificationTime: 9 }), createImage('newest', 2)];
    expect(await listIds({ limit: 1 })).toEqual(['newest']);
  });

  it('applies capturedSince inclusively to the capture time', async () => {
    mockImages = [createImage('edited', 1, { modificationTime: 9 }), createImage('boundary', 2)];
    expect(await listIds({ capturedSince: 2 })).toEqual(['boundary']);
  });

  it('matches filenames when no screenshot album exists', async () => {
    mockImages = [
      createImage('Screenshot_1', 1, { directory: 'DCIM' }),
      createImage('IMG_2', 2, { directory: 'DCIM' }),
    ];
    expect(await listIds({ limit: 1 })).toEqual(['Screenshot_1']);
  });
});
