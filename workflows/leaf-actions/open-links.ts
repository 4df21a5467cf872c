import { AppError } from '@/domain/app-error';
import type { Leaf } from '@/domain/leaves/leaf';
import { isWebUrl } from '@/domain/leaves/primary-action';
import type { MapsTarget } from '@/services/link-opener';
import type { WorkflowContext } from '@/workflows/workflow-context';

export async function openWebUrl({ services }: WorkflowContext, url: string): Promise<void> {
  if (!isWebUrl(url)) throw new RangeError('url must have the http or https scheme');
  if (!(await services.network.isOnline()))
    throw new AppError('offline', 'isOnline returned false');
  await services.linkOpener.openUrl(url);
}

function getMapsTarget({ kind, title, fields }: Leaf): MapsTarget {
  if (kind === 'event') return { query: fields.venue ?? title, coordinates: fields.coordinates };
  if (kind !== 'place') return { query: title, coordinates: null };
  // With coordinates, the query is only the label of the pin.
  const { address, coordinates } = fields;
  return { query: coordinates === null && address !== null ? address : title, coordinates };
}

export function openInMaps({ services }: WorkflowContext, leaf: Leaf): Promise<void> {
  return services.linkOpener.openMaps(getMapsTarget(leaf));
}
