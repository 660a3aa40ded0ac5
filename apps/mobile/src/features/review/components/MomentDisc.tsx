import type {ReactElement} from 'react';
import {Disc} from '@shared/components';
import type {Moment} from '../services/moments';

/** The mark that ties a card to its place on the chart: a mistake's rank, or an icon. */
export function MomentDisc({moment}: {moment: Moment}): ReactElement {
  return <Disc mark={moment.mark} accent={moment.accent} />;
}
