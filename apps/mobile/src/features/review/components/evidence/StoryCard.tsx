import type {ReviewContent} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Callout, HeroImage, Row, Timeline} from '@shared/components';
import {dotted, gameClock} from '@shared/utils/format';
import {storyKindOf} from '../../services/outcomes';
import {REVIEW} from '../../strings';
import {EvidenceCard} from './EvidenceCard';

const MOST_HEROES = 2;

/** The chain of causes, and the player's part in it. */
export function StoryCard({review}: {review: ReviewContent}): ReactElement {
  const {t} = useTranslation(REVIEW);
  const {causes, ownPart} = review;
  const entries = causes.map(({timeSec, title, text, tone, heroIds}) => ({
    title: dotted(timeSec !== null && gameClock(timeSec), title),
    caption: text,
    accent: tone,
    trailing: (
      <Row gap="xs">
        {heroIds.slice(0, MOST_HEROES).map(heroId => (
          <HeroImage key={heroId} heroId={heroId} size={22} />
        ))}
      </Row>
    ),
  }));
  const notes = [review.draftNote, review.recordNote].filter(Boolean).join(' ');
  return (
    <EvidenceCard title={t(`story.title.${storyKindOf(review)}`)}>
      {causes.length === 0 ? (
        <AppText color="textQuiet">{review.whatLostTheGame}</AppText>
      ) : (
        <>
          <Timeline entries={entries} />
          {ownPart !== null && <Callout icon="account-circle" text={ownPart} />}
        </>
      )}
      {notes !== '' && (
        <AppText variant="chip" color="textSecondary">
          {notes}
        </AppText>
      )}
    </EvidenceCard>
  );
}
