import type {LiveDraft} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Callout,
  Card,
  ErrorNote,
  RowGroup,
  Section,
  SwitchRow,
  Timeline,
} from '@shared/components';
import {dotted, gameClock} from '@shared/utils/format';
import {useChoosing} from '../queries/session';
import type {Board} from '../services/board';
import {LIVE} from '../strings';
import {HeroAdviceList} from './HeroAdviceList';
import {NextItems} from './NextItems';
import {PositionChips} from './PositionChips';
import {TimerCard} from './TimerCard';

/** For this long, the newest tip also stands at the top, where a glance finds it. */
const FRESH_TIP_SEC = 60;

export function GameHelp({
  board: {tips, items, timers, pulse},
  draft,
  clockSec,
}: {
  board: Board;
  draft: LiveDraft;
  clockSec: number;
}): ReactElement {
  const {t} = useTranslation(LIVE);
  const choosing = useChoosing(draft.choices);
  const [newest] = tips;
  return (
    <>
      {newest && clockSec - newest.clockSec < FRESH_TIP_SEC && (
        <Callout icon="lightbulb-on-outline" text={newest.text} />
      )}
      <TimerCard timers={timers} clockSec={clockSec} />
      <RowGroup>
        <SwitchRow
          label={t('turbo')}
          caption={t('turboCaption')}
          value={choosing.choices.turbo}
          onChange={turbo => choosing.choose({turbo})}
        />
      </RowGroup>
      <NextItems items={items} gold={pulse?.gold ?? 0} />
      <Card title={t('tips.title')}>
        {newest ? (
          <Timeline
            entries={tips.map(tip => ({
              title: tip.text,
              caption: dotted(
                gameClock(tip.clockSec),
                tip.onFocus && t('tips.focus'),
              ),
              accent: tip.onFocus ? 'primary' : undefined,
            }))}
          />
        ) : (
          <AppText color="textSecondary">{t('tips.none')}</AppText>
        )}
      </Card>
      <HeroAdviceList kind="threats" advice={draft.threats} />
      <Section title={t('setup')}>
        <PositionChips guess={draft.position} choosing={choosing} />
      </Section>
      <ErrorNote error={choosing.error} />
    </>
  );
}
