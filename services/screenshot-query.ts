import {
  Album,
  AssetField,
  MediaSubtype,
  MediaType,
  Query,
  type AssetMetadata,
} from 'expo-media-library';
import { Platform } from 'react-native';

export interface PhotoAsset {
  id: string;
  capturedAt: number;
}

export interface ScreenshotQuery {
  /** Inclusive lower bound of the capture time. */
  capturedSince?: number;
  limit?: number;
}

const SCREENSHOT_NAME = /screen[ _-]?(?:shot|capture)/i;
const FILENAME_SEARCH_LIMIT = 500;

function queryNewestImages(
  query: Query,
  timeField: AssetField.CREATION_TIME | AssetField.MODIFICATION_TIME,
  { capturedSince, limit }: ScreenshotQuery,
): Promise<AssetMetadata[]> {
  query.eq(AssetField.MEDIA_TYPE, MediaType.IMAGE).orderBy({ key: timeField, ascending: false });
  if (capturedSince !== undefined) query.gte(timeField, capturedSince);
  if (limit !== undefined) query.limit(limit);
  return query.exeForMetadata();
}

function queryIosScreenshots(options: ScreenshotQuery): Promise<AssetMetadata[]> {
  const query = new Query().contains(AssetField.MEDIA_SUBTYPES, MediaSubtype.SCREENSHOT);
  return queryNewestImages(query, AssetField.CREATION_TIME, options);
}

async function queryByFilename({ capturedSince }: ScreenshotQuery): Promise<AssetMetadata[]> {
  const options = { capturedSince, limit: FILENAME_SEARCH_LIMIT };
  const images = await queryNewestImages(new Query(), AssetField.MODIFICATION_TIME, options);
  return images.filter(({ filename }) => SCREENSHOT_NAME.test(filename ?? ''));
}

/** An album is a directory. Manufacturers use different ones, and a device can have several. */
async function queryAndroidScreenshots(options: ScreenshotQuery): Promise<AssetMetadata[]> {
  const albums = await Album.getAlbumsMetadata();
  const albumIds = new Set(
    albums.filter(({ title }) => SCREENSHOT_NAME.test(title)).map(({ id }) => id),
  );
  if (albumIds.size === 0) return queryByFilename(options);
  // The creation time can be null and an edit changes the modification time, so both are queried.
  const queries = [...albumIds].flatMap((albumId) => [
    queryNewestImages(new Query().album(new Album(albumId)), AssetField.CREATION_TIME, options),
    queryNewestImages(new Query().album(new Album(albumId)), AssetField.MODIFICATION_TIME, options),
  ]);
  return (await Promise.all(queries)).flat();
}

export async function listScreenshots(options: ScreenshotQuery): Promise<PhotoAsset[]> {
  const queryScreenshots = Platform.OS === 'ios' ? queryIosScreenshots : queryAndroidScreenshots;
  const assetsById = new Map<string, PhotoAsset>();
  for (const { id, creationTime, modificationTime } of await queryScreenshots(options)) {
    assetsById.set(id, { id, capturedAt: creationTime || modificationTime || 0 });
  }
  return [...assetsById.values()]
    .filter(({ capturedAt }) => capturedAt >= (options.capturedSince ?? 0))
    .sort((first, second) => second.capturedAt - first.capturedAt)
    .slice(0, options.limit);
}
