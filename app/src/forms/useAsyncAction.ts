import { useRef, useState } from 'react';

export interface AsyncAction<Args extends unknown[] = []> {
  /** Does nothing while an earlier call is pending, even before the next render. */
  run: (...args: Args) => void;
  isPending: boolean;
  /** The failure of the latest call. */
  error: Error | undefined;
}

/** Tracks an asynchronous action that a control starts. */
export function useAsyncAction<Args extends unknown[] = []>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const isRunningRef = useRef(false);
  const [state, setState] = useState<Omit<AsyncAction, 'run'>>({ isPending: false, error: undefined });

  function finishAction(error?: Error): void {
    isRunningRef.current = false;
    setState({ isPending: false, error });
  }

  function runAction(...args: Args): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({ isPending: true, error: undefined });
    action(...args).then(
      () => finishAction(),
      (error: unknown) => finishAction(error instanceof Error ? error : new Error(String(error))),
    );
  }

  return { ...state, run: runAction };
}
