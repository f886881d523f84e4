import { useEffect, useState } from 'react';
import { usePlatform, type PermissionStatus } from '../../services/platform';

/** Checks again whenever `isVisible` turns true, which includes returning from the system settings. */
export const useCameraPermission = (isVisible: boolean) => {
  const { permissions } = usePlatform();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isVisible) {
      permissions.checkCamera().then(setStatus);
    }
  }, [isVisible, permissions]);

  return {
    status,
    requestPermission: () => permissions.requestCamera().then(setStatus),
  };
};
