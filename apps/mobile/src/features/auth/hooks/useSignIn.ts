import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {finishSignIn, onReturnLink, signIn} from '../services/signIn';

interface SignIn {
  start: () => void;
  isPending: boolean;
  error: Error | null;
}

/** Starts a sign-in, and finishes one whose link arrives by itself. */
export function useSignIn(): SignIn {
  const {mutate, isPending, error} = useMutation({
    mutationFn: (link: string | null) => (link ? finishSignIn(link) : signIn()),
  });
  useEffect(() => onReturnLink(mutate), [mutate]);
  return {start: () => mutate(null), isPending, error};
}
