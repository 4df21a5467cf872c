import type { FakeFileStore } from '@/dev/fakes/fake-file-store';
import type { Sample } from '@/dev/samples/sample';
import { renderSample } from '@/dev/samples/samples';
import type { Draft } from '@/domain/leaves/draft';
import { prepareImport } from '@/workflows/import/prepare-import';
import { saveImport } from '@/workflows/import/save-import';
import type { WorkflowContext } from '@/workflows/workflow-context';

const MAP_CENTER = { latitude: 40.727, longitude: -73.998 };
const MAP_RADIUS_DEGREES = 0.007;

/** A screenshot has no coordinates, so this sets those that a user would choose on the map. */
function addPlaceCoordinates(draft: Draft, variantIndex: number): Draft {
  if (draft.kind !== 'place') return draft;
  const latitude = MAP_CENTER.latitude + MAP_RADIUS_DEGREES * Math.cos(variantIndex);
  const longitude = MAP_CENTER.longitude + MAP_RADIUS_DEGREES * Math.sin(variantIndex);
  return { ...draft, fields: { ...draft.fields, coordinates: { latitude, longitude } } };
}

/** Runs the real import on the drawn text, and returns the ids of the leaves that it saved. */
async function importSample(
  context: WorkflowContext,
  fileStore: FakeFileStore,
  sample: Sample,
  variantIndex: number,
): Promise<string[]> {
  const { bytes, lines, barcodes, capturedAt } = await renderSample(
    sample,
    context.services.clock,
    variantIndex,
  );
  const imageAnalyzer = { recognizeText: async () => lines, detectBarcodes: async () => barcodes };
  const sampleContext = { ...context, services: { ...context.services, imageAnalyzer } };
  const uri = `file:///samples/${context.services.createUuid()}.png`;
  fileStore.writeFile(uri, bytes);
  try {
    const preparation = await prepareImport(sampleContext, { uri, assetId: null, capturedAt });
    if (preparation.status !== 'ready') return [];
    const drafts = preparation.drafts.map((draft) => addPlaceCoordinates(draft, variantIndex));
    const result = await saveImport(sampleContext, preparation.screenshot, drafts);
    return result.status === 'saved' ? result.leaves.map(({ leafId }) => leafId) : [];
  } finally {
    fileStore.removeFile(uri);
  }
}

/**
 * Imports each of `samples`, then further variants of each until at least `minLeafCount` leaves
 * are saved. Returns the ids of those leaves.
 */
export async function importSamples(
  context: WorkflowContext,
  fileStore: FakeFileStore,
  samples: readonly Sample[],
  minLeafCount: number,
): Promise<string[]> {
  const batchContext = { ...context, notifyDataChanged: () => {} };
  const leafIds = new Set<string>();
  for (let variantIndex = 0; leafIds.size < minLeafCount; variantIndex += 1) {
    for (const sample of samples) {
      const savedIds = await importSample(batchContext, fileStore, sample, variantIndex);
      savedIds.forEach((leafId) => leafIds.add(leafId));
    }
    // Once for each variant, so that the app shows the progress of a long run.
    context.notifyDataChanged();
  }
  return [...leafIds];
}
