import { useLocalSearchParams, useRouter } from 'expo-router';

import { PlaceStep } from '../components/onboarding/PlaceStep';
import { SafetyStep } from '../components/onboarding/SafetyStep';
import { WelcomeStep } from '../components/onboarding/WelcomeStep';

/** Each step is its own stack entry, so the system's back gesture returns to the previous one. */
export default function OnboardingRoute() {
  const router = useRouter();
  const { step } = useLocalSearchParams<{ step?: string }>();
  if (step === 'place') return <PlaceStep />;
  if (step === 'safety')
    return <SafetyStep onContinue={() => router.push('/onboarding?step=place')} />;
  return <WelcomeStep onContinue={() => router.push('/onboarding?step=safety')} />;
}
