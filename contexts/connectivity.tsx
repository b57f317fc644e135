import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';

import { useServices } from './services';

const ConnectivityContext = createContext(true);

export function ConnectivityProvider({ children }: PropsWithChildren) {
  const { backend, connectivity, crashReporter } = useServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    let wasOnline = true;
    return connectivity.subscribe((isNowOnline) => {
      if (isNowOnline === wasOnline) return;
      wasOnline = isNowOnline;
      backend.reportConnectivity(isNowOnline).catch(crashReporter.reportError);
      setIsOnline(isNowOnline);
    });
  }, [backend, connectivity, crashReporter]);

  return <ConnectivityContext value={isOnline}>{children}</ConnectivityContext>;
}

export function useIsOnline(): boolean {
  return use(ConnectivityContext);
}
