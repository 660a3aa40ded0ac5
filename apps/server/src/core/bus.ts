import {EventEmitter} from 'node:events';
import {sql} from 'drizzle-orm';
import type {Database, Db} from './database';
import type {Log} from './log';

const CHANNEL = 'gma_bus';
const RECONNECTED = 'bus.reconnected';

/** A kind of message. As JSON, one must stay under PostgreSQL's 8,000 bytes: send IDs. */
export interface Topic<Message> {
  name: string;
  /** Never set; it carries the type. */
  message?: Message;
}

type Unsubscribe = () => void;

/** Messages to every server process, this one included. They are not stored. */
export class Bus {
  private readonly listeners = new EventEmitter().setMaxListeners(0);

  constructor(private readonly log: Log) {}

  async connect(database: Database): Promise<void> {
    await database.listen(CHANNEL, {
      onMessage: text => {
        const [name, message]: [string, unknown] = JSON.parse(text);
        this.listeners.emit(name, message);
      },
      onReconnect: () => this.listeners.emit(RECONNECTED),
    });
  }

  /** Given a transaction, it is delivered after the commit, or never. */
  async publish<Message>(
    db: Db,
    topic: Topic<Message>,
    message: NoInfer<Message>,
  ): Promise<void> {
    await db.execute(
      sql`select pg_notify(${CHANNEL}, ${JSON.stringify([topic.name, message])})`,
    );
  }

  subscribe<Message>(
    topic: Topic<Message>,
    listener: (message: Message) => unknown,
  ): Unsubscribe {
    const guarded = async (message: Message): Promise<void> => {
      try {
        await listener(message);
      } catch (err) {
        this.log.error({err, topic: topic.name}, 'A bus listener failed');
      }
    };
    this.listeners.on(topic.name, guarded);
    return () => this.listeners.off(topic.name, guarded);
  }

  /** Messages sent while the connection was down are lost: catch up from the tables here. */
  onReconnect(listener: () => unknown): Unsubscribe {
    return this.subscribe({name: RECONNECTED}, listener);
  }
}
