import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 350;

/** Ignores touches just after it mounts, because those were aimed at the controls it replaced. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  const [acceptsTouches, setAcceptsTouches] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTouches(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View style={{ pointerEvents: acceptsTouches ? 'auto' : 'none' }}>{children}</View>;
}
