import { type PropsWithChildren, type ReactNode, useDeferredValue } from "react";

/** Mounts `children` after the first paint, in a render that a tap can interrupt. */
export function DeferredContent({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
