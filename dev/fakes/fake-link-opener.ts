import type { LinkOpener, MapsTarget } from '@/services/link-opener';

export interface FakeLinkOpener extends LinkOpener {
  openedUrls: string[];
  openedMapsTargets: MapsTarget[];
  openedSettings: ('system' | 'subscription')[];
  hasOpenedTermsOfUse: boolean;
}

export function createFakeLinkOpener(): FakeLinkOpener {
  const linkOpener: FakeLinkOpener = {
    openedUrls: [],
    openedMapsTargets: [],
    openedSettings: [],
    hasOpenedTermsOfUse: false,
    openUrl: async (url) => void linkOpener.openedUrls.push(url),
    openMaps: async (target) => void linkOpener.openedMapsTargets.push(target),
    openSystemSettings: async () => void linkOpener.openedSettings.push('system'),
    openSubscriptionSettings: async () => void linkOpener.openedSettings.push('subscription'),
    async openTermsOfUse() {
      linkOpener.hasOpenedTermsOfUse = true;
    },
  };
  return linkOpener;
}
