import type {LiveDraft, NextItem} from '@gma/contract';
import {memo, type ReactElement} from 'react';
import {ErrorNote} from '@shared/components';
import {useChoosing} from '../queries/session';
import {HeroAdviceList} from './HeroAdviceList';
import {LineupCard} from './LineupCard';
import {NextItems} from './NextItems';
import {PositionChips} from './PositionChips';

/** Memoised, as the screen around it ticks each second. */
export const DraftHelp = memo(function Draft({
  draft,
  items,
}: {
  draft: LiveDraft;
  items: NextItem[];
}): ReactElement {
  const choosing = useChoosing(draft.choices);
  return (
    <>
      <PositionChips guess={draft.position} choosing={choosing} />
      <LineupCard draft={draft} choosing={choosing} />
      <ErrorNote error={choosing.error} />
      <HeroAdviceList kind="suggestions" advice={draft.suggestions} />
      <HeroAdviceList kind="threats" advice={draft.threats} />
      <NextItems items={items} gold={0} />
    </>
  );
});
