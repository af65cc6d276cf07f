import { type QueryKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { showErrorToast, showSuccessToast } from '../ui/toasts';
import { describeError } from '../wording/describe-error';

export interface WriteOptions<Input, Result> {
  submit: (input: Input) => Promise<Result>;
  /** Key prefixes to refetch. A refusal refetches too, because it often means stale data. */
  invalidates?: readonly QueryKey[];
  successMessage?: string;
  onSuccess?: (result: Result) => void;
  onError?: (error: Error) => void;
}

/** A mutation whose caller displays the error. It stays pending until its refetches finish. */
export function useWrite<Input = void, Result = unknown>(options: WriteOptions<Input, Result>) {
  const { submit, invalidates = [], successMessage, onSuccess, onError } = options;
  const queryClient = useQueryClient();
  const invalidateQueries = () =>
    Promise.all(invalidates.map((queryKey) => queryClient.invalidateQueries({ queryKey })));

  // `isPending` renders asynchronously, which can be too late for the second click of a double click.
  const isInFlight = useRef(false);

  const mutation = useMutation({
    async mutationFn(input: Input) {
      try {
        return await submit(input);
      } finally {
        isInFlight.current = false;
      }
    },
    async onSuccess(result) {
      if (successMessage) showSuccessToast(successMessage);
      onSuccess?.(result);
      await invalidateQueries();
    },
    onError(error) {
      onError?.(error);
      void invalidateQueries();
    },
  });

  const mutate: typeof mutation.mutate = (...parameters) => {
    if (isInFlight.current) return;
    isInFlight.current = true;
    mutation.mutate(...parameters);
  };
  return { ...mutation, mutate };
}

/** A one-click mutation. A refusal shows as a toast. */
export function useAction<Input = void, Result = unknown>(options: WriteOptions<Input, Result>) {
  return useWrite({ onError: (error) => showErrorToast(describeError(error)), ...options });
}
