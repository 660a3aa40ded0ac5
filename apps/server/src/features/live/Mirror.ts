import {liveAdviceOf, type LivePlayer} from '@gma/analysis';
import type {LiveEvent} from '@gma/contract';
import {sayDraft, sayNextItem, sayTip} from '@gma/wording';
import type {Context} from '../../core/context';
import {notFound} from '../../core/http';
import type {AppSocket} from '../../core/http/sockets';
import type {LiveNews} from './news';
import {readPlayer} from './player';
import {
  describeSession,
  findSession,
  pulseOf,
  requireUltimate,
} from './sessions';
import type {LiveSessionRow} from './tables';

export type LiveFrame = LiveEvent & {sessionId: string; at: string};

/** Keeps one phone in step with its session, by sending whatever differs from what it has. */
export class Mirror {
  private sessionId: string | undefined;
  private stage = '';
  private player: LivePlayer | undefined;
  /** The JSON last sent, by event type or tip. */
  private readonly sent = new Map<string, string>();
  private turn = Promise.resolve();

  constructor(
    private readonly ctx: Context,
    private readonly app: AppSocket<LiveFrame>,
    private readonly code: string,
  ) {}

  /** News is handled in order. The first must be a change. */
  hear({hasChanged, beat}: Omit<LiveNews, 'userId'>): void {
    this.turn = this.turn
      .then(async () => {
        if (hasChanged) {
          await this.catchUp();
        }
        if (beat) {
          this.send({type: 'heartbeat', payload: beat.pulse});
        }
      })
      .catch(this.app.fail);
  }

  private async catchUp(): Promise<void> {
    const row = await this.readSession();
    const {game, gameNumber, choices, codeExpiresAt} = row;
    const session = describeSession(row);
    const {state} = session;
    const shown = state === 'unpaired' || state === 'waiting' ? null : game;

    const stage = [
      state,
      gameNumber,
      session.codeExpiresAt,
      row.tokenHash,
    ].join();
    if (stage !== this.stage) {
      this.stage = stage;
      this.sent.clear();
      this.player = shown
        ? await readPlayer(this.ctx, this.app.caller)
        : undefined;
      const now = this.ctx.clock.now().getTime();
      this.send({
        type: 'state',
        payload: {
          session,
          codeLeftMs: codeExpiresAt && codeExpiresAt.getTime() - now,
          silentMs:
            session.lastEventAt === null
              ? null
              : Math.max(0, now - Date.parse(session.lastEventAt)),
          pulse: shown && pulseOf(shown),
          simulated: shown?.simulated ?? false,
        },
      });
    }
    if (!shown || !this.player) {
      return;
    }
    if (state === 'ended') {
      const {matchId, result} = shown;
      this.update({type: 'end', payload: {matchId, result}});
      return;
    }
    const {draft, items, timers} = liveAdviceOf(shown, choices, this.player);
    this.update({type: 'draft', payload: sayDraft(draft)});
    this.update({type: 'items', payload: items.map(sayNextItem)});
    this.update({type: 'timer', payload: timers});
    for (const tip of shown.tips) {
      this.update({type: 'tip', payload: sayTip(tip)}, `tip ${tip.id}`);
    }
  }

  /** Only ever the caller's own: the code merely has to agree. */
  private async readSession(): Promise<LiveSessionRow> {
    const found = await findSession(this.ctx).byUser(this.app.caller.id);
    requireUltimate(found?.plan ?? this.app.caller.plan);
    const isOurs = this.sessionId
      ? found?.session.id === this.sessionId
      : found?.session.pairCode === this.code;
    if (!found || !isOurs) {
      throw notFound('live session');
    }
    this.sessionId = found.session.id;
    return found.session;
  }

  private update(event: LiveEvent, key: string = event.type): void {
    const json = JSON.stringify(event.payload);
    if (this.sent.get(key) !== json) {
      this.sent.set(key, json);
      this.send(event);
    }
  }

  private send(event: LiveEvent): void {
    if (this.sessionId) {
      const at = this.ctx.clock.now().toISOString();
      this.app.send({...event, sessionId: this.sessionId, at});
    }
  }
}
