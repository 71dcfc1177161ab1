import type { ReactElement } from 'react';
import { Setup } from '@/components/profile/onboarding/Setup';
import { Welcome } from '@/components/profile/onboarding/Welcome';
import { useSettings } from '@/lib/hooks/core/contexts';

export default function OnboardingRoute(): ReactElement {
  return useSettings().disclaimerAccepted ? <Setup /> : <Welcome />;
}
