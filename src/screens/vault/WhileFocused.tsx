import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

interface PausableProps {
  isFocused: boolean;
  children: ReactNode;
}

const Pausable = memo(
  ({ isFocused, children }: PausableProps) => (isFocused ? children : null),
  (_, next) => !next.isFocused,
);

/**
 * Mounts and updates `children` only while their screen is in view. Each batch of an import would
 * otherwise sort and total the covered list again.
 */
export const WhileFocused = ({ children }: { children: ReactNode }) => (
  <Pausable isFocused={useIsFocused()}>{children}</Pausable>
);
