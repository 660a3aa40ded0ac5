import {useEffect, useState, type Dispatch, type SetStateAction} from 'react';
import {queryClient} from '@core/api';

/** The question being typed. It outlasts the screen, so that a look back at the review loses nothing, and ends at sign-out. */
export function useDraft(
  reviewId: string,
): [string, Dispatch<SetStateAction<string>>] {
  const [draft, setDraft] = useState(
    () => queryClient.getQueryData<string>(['chatDraft', reviewId]) ?? '',
  );
  useEffect(() => {
    queryClient.setQueryData(['chatDraft', reviewId], draft);
  }, [reviewId, draft]);
  return [draft, setDraft];
}
