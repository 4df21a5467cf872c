import { AppError } from '@/domain/app-error';
import type { Leaf } from '@/domain/leaves/leaf';
import { getMapsTarget } from '@/domain/leaves/maps-target';
import { isWebUrl } from '@/domain/leaves/primary-action';
import type { WorkflowContext } from '@/workflows/workflow-context';

async function requireNetwork({ services }: WorkflowContext): Promise<void> {
  if (await services.network.isOnline()) return;
  throw new AppError('offline', 'isOnline returned false');
}

export async function openWebUrl(context: WorkflowContext, url: string): Promise<void> {
  if (!isWebUrl(url)) throw new RangeError('url must have the http or https scheme');
  await requireNetwork(context);
  await context.services.linkOpener.openUrl(url);
}

export async function openWebSearch(context: WorkflowContext, query: string): Promise<void> {
  await requireNetwork(context);
  await context.services.linkOpener.openWebSearch(query);
}

/** Keeps only digits and "+". The "(0)" of "+44 (0)20" is not dialled from abroad. */
export function openDialer({ services }: WorkflowContext, phoneNumber: string): Promise<void> {
  const digits = phoneNumber.replace(/(?<=\+\d+\s*)\(0\)|[^\d+]/g, '');
  return services.linkOpener.openUrl(`tel:${digits}`);
}

export function openInMaps({ services }: WorkflowContext, leaf: Leaf): Promise<void> {
  const target = getMapsTarget(leaf);
  if (target === null) throw new RangeError(`The leaf of kind "${leaf.kind}" has no location`);
  return services.linkOpener.openMaps(target);
}
