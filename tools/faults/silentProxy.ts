import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';

/** Stands between the backend and PostgreSQL, as a network that can lose every packet. */
export class SilentProxy {
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({allowHalfOpen: true});
  private isSilent = false;

  /** Returns the database's address by way of this proxy. */
  async route(databaseUrl: string): Promise<string> {
    const url = new URL(databaseUrl);
    const {hostname, port} = url;
    this.server.on('connection', client => {
      this.keep(client);
      if (!this.isSilent) {
        client.pipe(this.keep(connect(Number(port), hostname))).pipe(client);
      }
    });
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    url.port = String((this.server.address() as AddressInfo).port);
    return url.href;
  }

  /** The connections stay open, and never carry another byte. */
  silence(): void {
    this.isSilent = true;
    this.sockets.forEach(socket => socket.unpipe());
  }

  /** New connections work again. The old ones stay silent. */
  restore(): void {
    this.isSilent = false;
  }

  close(): void {
    this.server.close();
    this.sockets.forEach(socket => socket.destroy());
  }

  private keep(socket: Socket): Socket {
    this.sockets.add(socket.setNoDelay().on('error', () => {}));
    return socket;
  }
}
