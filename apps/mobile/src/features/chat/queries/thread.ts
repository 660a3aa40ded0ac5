import {ChatThread} from '@gma/contract';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useState} from 'react';
import {ApiError, queryClient, request} from '@core/api';
import {streamAnswer} from '../services/streamAnswer';

const pathOf = (reviewId: string): string => `/reviews/${reviewId}/chat`;

function threadQuery(reviewId: string): {
  queryKey: unknown[];
  queryFn(): Promise<ChatThread>;
  staleTime: number;
} {
  return {
    queryKey: ['chat', reviewId],
    queryFn: () => request(ChatThread, 'GET', pathOf(reviewId)),
    staleTime: 0,
  };
}

export function useThread(reviewId: string): UseQueryResult<ChatThread> {
  return useQuery(threadQuery(reviewId));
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
  /** A question that seemed to fail, but has turned up in the thread with its answer. */
  arrived: string | null;
  ask(question: string, onFailure: () => void): void;
}

function isStored({question, earlier}: Exchange, thread?: ChatThread): boolean {
  return !!thread?.messages.some(
    ({id, role, text}) =>
      role === 'user' &&
      text === question &&
      earlier.every(old => old.id !== id),
  );
}

export function useAsker(reviewId: string, thread?: ChatThread): Asker {
  const [exchange, setExchange] = useState<Exchange | null>(null);
  // The server stores an answer before sending it, so a lost connection leaves it open whether the question was asked.
  const [inDoubt, setInDoubt] = useState<Exchange | null>(null);
  const query = threadQuery(reviewId);
  const {queryKey} = query;
  const hasArrived = async (sent: Exchange): Promise<boolean> =>
    isStored(
      sent,
      await queryClient.fetchQuery({
        ...query,
        retry: false,
        networkMode: 'always',
      }),
    );
  const {mutate, isPending, error} = useMutation({
    mutationFn: async (question: string) => {
      const sent = {question, answer: '', earlier: thread?.messages ?? []};
      setExchange(sent);
      if (
        inDoubt?.question === question &&
        !isStored(inDoubt, thread) &&
        (await hasArrived(inDoubt))
      ) {
        return;
      }
      setInDoubt(null);
      try {
        await streamAnswer(pathOf(reviewId), question, answer =>
          setExchange({...sent, answer}),
        );
      } catch (failure) {
        const wasRefused =
          failure instanceof ApiError &&
          failure.status >= 400 &&
          failure.status < 500;
        if (wasRefused || !(await hasArrived(sent).catch(() => false))) {
          setInDoubt(sent);
          throw failure;
        }
      }
    },
    // If the thread cannot be read back, the answer stays as it was shown.
    onSuccess: () =>
      queryClient.invalidateQueries({queryKey}, {throwOnError: true}).then(
        () => setExchange(null),
        () => undefined,
      ),
    onError: () => {
      setExchange(null);
      void queryClient.invalidateQueries({queryKey});
    },
  });
  const arrived =
    inDoubt && isStored(inDoubt, thread) ? inDoubt.question : null;
  return {
    exchange,
    isBusy: isPending,
    error: arrived === null ? error : null,
    arrived,
    ask: (question, onError) => mutate(question, {onError}),
  };
}
