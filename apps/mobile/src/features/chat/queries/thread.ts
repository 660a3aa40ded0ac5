import {ChatThread} from '@gma/contract';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useState} from 'react';
import {queryClient, request} from '@core/api';
import {streamAnswer} from '../services/streamAnswer';

const pathOf = (reviewId: string): string => `/reviews/${reviewId}/chat`;
const threadKey = (reviewId: string): unknown[] => ['chat', reviewId];

export function useThread(reviewId: string): UseQueryResult<ChatThread> {
  return useQuery({
    queryKey: threadKey(reviewId),
    queryFn: () => request(ChatThread, 'GET', pathOf(reviewId)),
    staleTime: 0,
  });
}

/** A question and its answer, until the stored thread has them. */
export interface Exchange {
  question: string;
  answer: string;
  /** The messages that came before it. A refetch meanwhile must not show it twice. */
  earlier: ChatThread['messages'];
}

interface Asker {
  exchange: Exchange | null;
  isBusy: boolean;
  error: Error | null;
  ask(question: string, onFailure: () => void): void;
}

export function useAsker(reviewId: string): Asker {
  const [exchange, setExchange] = useState<Exchange | null>(null);
  const queryKey = threadKey(reviewId);
  const {mutate, isPending, error} = useMutation({
    mutationFn: (question: string) => {
      const earlier =
        queryClient.getQueryData<ChatThread>(queryKey)?.messages ?? [];
      setExchange({question, answer: '', earlier});
      return streamAnswer(pathOf(reviewId), question, answer =>
        setExchange({question, answer, earlier}),
      );
    },
    // If the thread cannot be read back, the answer stays as it was shown.
    onSuccess: () =>
      queryClient.invalidateQueries({queryKey}, {throwOnError: true}).then(
        () => setExchange(null),
        () => undefined,
      ),
    onError: () => {
      setExchange(null);
      // An answer cut off on its way is in the thread.
      void queryClient.invalidateQueries({queryKey});
    },
  });
  return {
    exchange,
    isBusy: isPending,
    error,
    ask: (question, onError) => mutate(question, {onError}),
  };
}
