import { LockKeyholeIcon } from '@solar-icons/react-native/bold/lock-keyhole';
import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/ui/icon-badge';
import { createThemedStyles } from '@/hooks/use-theme';

const SetRequestCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Draws an opaque cover over `children` while any `usePrivacyCover` call requests it. */
export function PrivacyCoverProvider({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const [requestCount, setRequestCount] = useState(0);
  const isCovered = requestCount > 0;
  return (
    <SetRequestCountContext value={setRequestCount}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <IconBadge icon={LockKeyholeIcon} size={80} />
        </View>
      )}
    </SetRequestCountContext>
  );
}

export function usePrivacyCover(isRequested: boolean): void {
  const setRequestCount = use(SetRequestCountContext);
  useLayoutEffect(() => {
    if (!isRequested) return;
    setRequestCount((count) => count + 1);
    return () => setRequestCount((count) => count - 1);
  }, [isRequested, setRequestCount]);
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flex: 1 },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
}));
