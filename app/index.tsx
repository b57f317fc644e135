import { Redirect } from 'expo-router';

import { useOptionalSession } from '@/contexts/session';

export default function LaunchRedirect() {
  return <Redirect href={useOptionalSession() ? '/library' : '/sign-in'} />;
}
