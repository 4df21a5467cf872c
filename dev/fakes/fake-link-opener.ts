import type { MapsTarget } from '@/domain/leaves/maps-target';
import type { LinkOpener } from '@/services/link-opener';

export interface FakeLinkOpener extends LinkOpener {
  openedUrls: string[];
  openedMapsTargets: MapsTarget[];
  openedCalendarTimes: number[];
  searchedQueries: string[];
  openedSettings: ('system' | 'subscription')[];
  hasOpenedTermsOfUse: boolean;
}

export function createFakeLinkOpener(): FakeLinkOpener {
  const linkOpener: FakeLinkOpener = {
    openedUrls: [],
    openedMapsTargets: [],
    openedCalendarTimes: [],
    searchedQueries: [],
    openedSettings: [],
    hasOpenedTermsOfUse: false,
    openUrl: async (url) => void linkOpener.openedUrls.push(url),
    openMaps: async (target) => void linkOpener.openedMapsTargets.push(target),
    openCalendar: async (timestamp) => void linkOpener.openedCalendarTimes.push(timestamp),
    openWebSearch: async (query) => void linkOpener.searchedQueries.push(query),
    openSystemSettings: async () => void linkOpener.openedSettings.push('system'),
    openSubscriptionSettings: async () => void linkOpener.openedSettings.push('subscription'),
    async openTermsOfUse() {
      linkOpener.hasOpenedTermsOfUse = true;
    },
  };
  return linkOpener;
}
