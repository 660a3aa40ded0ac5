import {Goal, GoalList, type GoalChange, type GoalInput} from '@gma/contract';
import {
  queryOptions,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useRef} from 'react';
import {ApiError, queryClient, request, send} from '@core/api';
import {isGone} from '@shared/utils/isGone';

export const goalsQuery = queryOptions({
  queryKey: ['goals'],
  queryFn: async () => (await request(GoalList, 'GET', '/goals')).goals,
});

export const goalCalls = {
  change: (id: string, change: GoalChange) =>
    request(Goal, 'PATCH', `/goals/${id}`, change),
  tick: (id: string, matchId: number, passed: boolean) =>
    request(Goal, 'PUT', `/goals/${id}/games/${matchId}`, {passed}),
  /** A goal that is gone was deleted by an earlier try, whose reply was lost. */
  remove: (id: string) =>
    send('DELETE', `/goals/${id}`).catch(error =>
      isGone(error) ? undefined : Promise.reject(error),
    ),
};

/**
 * Makes one goal, however often it is called. A save that got no reply may have been stored, so it is
 * sent again first: the backend then returns that goal, and what was typed since is a change to it.
 */
export function useGoalCreation(): (input: GoalInput) => Promise<Goal> {
  const unanswered = useRef<GoalInput>(null);
  const created = useRef<Goal>(null);
  return async input => {
    const first = (unanswered.current ??= input);
    const goal = (created.current ??= await request(
      Goal,
      'POST',
      '/goals',
      first,
    ).catch(error => {
      if (error instanceof ApiError && error.refused) {
        unanswered.current = null;
      }
      throw error;
    }));
    return first === input ? goal : goalCalls.change(goal.id, input);
  };
}

function readGoalsAndScore(): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({queryKey: [resource]}) =>
      resource === 'goals' || resource === 'coach',
  });
}

/** Runs one of `goalCalls`. It ends once the goals and the score show the change. */
export function useGoalChange(): UseMutationResult<
  unknown,
  Error,
  () => Promise<unknown>
> {
  return useMutation({
    mutationFn: call => call(),
    onSuccess: readGoalsAndScore,
    // The change may have been stored, and only its reply lost.
    onError: () => void readGoalsAndScore(),
  });
}
