import { useLocalSearchParams, useRouter } from 'expo-router';

import { PlaceStep } from '../components/onboarding/PlaceStep';
import { SafetyStep } from '../components/onboarding/SafetyStep';
import { WelcomeStep } from '../components/onboarding/WelcomeStep';
import { useNavigateOnce } from '../components/ui/useNavigateOnce';

/** Each step is its own stack entry, so the system's back gesture returns to the previous one. */
export default function OnboardingRoute() {
  const router = useRouter();
  const navigateOnce = useNavigateOnce();
  const { step } = useLocalSearchParams<{ step?: string }>();
  const openStep = (nextStep: string) =>
    navigateOnce(() => router.push(`/onboarding?step=${nextStep}`));
  if (step === 'place') return <PlaceStep />;
  if (step === 'safety') return <SafetyStep onContinue={() => openStep('place')} />;
  return <WelcomeStep onContinue={() => openStep('safety')} />;
}
