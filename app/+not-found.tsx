import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';

export default function UnknownRouteScreen() {
  return (
    <Screen>
      <NotFoundState />
    </Screen>
  );
}
