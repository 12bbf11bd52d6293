import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

/** Runs a back-office action, then refreshes the panel. A refusal shows beside the button. */
export function ActionButton({ label, action }: { label: string; action: () => Promise<unknown> }): ReactElement {
  const queryClient = useQueryClient();
  const { mutate, isPending, error } = useMutation({
    mutationFn: action,
    onSettled: () => queryClient.invalidateQueries(),
  });
  return (
    <>
      <button disabled={isPending} onClick={() => mutate()}>
        {label}
      </button>
      {error && <p role="alert">{error.message}</p>}
    </>
  );
}
