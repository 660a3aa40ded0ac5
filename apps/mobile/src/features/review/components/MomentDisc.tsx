import type {ReactElement} from 'react';
import {Disc} from '@shared/components';
import type {Moment} from '../services/moments';

/** The mark that ties a card to its place on the chart: a mistake's rank, or a star. */
export function MomentDisc({moment}: {moment: Moment}): ReactElement {
  return <Disc mark={moment.mistake?.rank ?? 'star'} accent={moment.accent} />;
}
