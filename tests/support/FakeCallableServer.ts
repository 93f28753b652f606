import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** Speaks the callable protocol on loopback, and holds each call until the test answers it. */
export class FakeCallableServer {
  /** The data of every call so far. */
  readonly requests: unknown[] = [];
  private readonly pendingResponses: ServerResponse[] = [];
  private readonly server = createServer(async (request, response) => {
    this.requests.push(JSON.parse(await text(request)).data);
    this.pendingResponses.push(response);
  });

  /** Returns the port. */
  async startListening(): Promise<number> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return (this.server.address() as AddressInfo).port;
  }

  stopListening(): void {
    this.server.close();
    this.server.closeAllConnections();
  }

  answerOldestCall(result: unknown): void {
    this.pendingResponses.shift()?.end(JSON.stringify({ result }));
  }

  failOldestCall(): void {
    this.pendingResponses.shift()?.writeHead(500).end();
  }
}
