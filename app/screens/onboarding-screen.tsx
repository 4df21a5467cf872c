import { useState, type ReactNode } from 'react';

import { IntroductionPage } from '@/components/onboarding/introduction-page';
import { PermissionsPage } from '@/components/onboarding/permissions-page';

export function OnboardingScreen(): ReactNode {
  const [page, setPage] = useState<'introduction' | 'permissions'>('introduction');
  return page === 'introduction' ? (
    <IntroductionPage onContinue={() => setPage('permissions')} />
  ) : (
    <PermissionsPage onBack={() => setPage('introduction')} />
  );
}
