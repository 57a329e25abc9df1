import { useRouter } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useSession } from '@/context/session-context';
import { getSignInDestination } from '@/utils/sign-in-destination';

import { CodeStep } from './code-step';
import { PhoneStep } from './phone-step';
import { ProfileStep } from './profile-step';
import { useSignInFlow } from './use-sign-in-flow';

const STEP_COMPONENTS = { phone: PhoneStep, code: CodeStep, profile: ProfileStep };

/** The steps share one route, so that neither the number nor the code is ever in a URL. */
export function SignInScreen({ returnTo }: { returnTo?: string }): ReactNode {
  const router = useRouter();
  const role = useSession().user?.role;
  const flow = useSignInFlow();
  const Step = STEP_COMPONENTS[flow.step];

  useEffect(() => {
    // After a reload the destination is not in the stack, and `dismissTo` replaces this screen.
    if (role) router.dismissTo(getSignInDestination(returnTo, role));
  }, [role, returnTo, router]);

  return <Step flow={flow} isForQuote={returnTo === '/booking/quote'} />;
}
