import type {PushAlert} from '@gma/contract';

export interface Push {
  deviceToken: string;
  alert: PushAlert;
  /** How long it is worth keeping for a phone that is switched off. */
  lifeMs: number;
}

export type PushOutcome =
  | {type: 'sent'}
  /** The token leads nowhere, since `since` if that is known. */
  | {type: 'deadToken'; since: Date | null}
  /** Trying again within seconds would not help. */
  | {type: 'refused'; reason: string};

/** A phone system's own delivery. A fault that may pass in a moment is a thrown error. */
export interface PushGateway {
  send(push: Push): Promise<PushOutcome>;
  close(): void;
}
