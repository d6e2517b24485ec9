import { useEffect, useState } from 'react';

import { useServices } from './useServices';

export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    void network.getIsOnline().then(setIsOnline);
    return network.subscribe(setIsOnline);
  }, [network]);

  return isOnline;
}
