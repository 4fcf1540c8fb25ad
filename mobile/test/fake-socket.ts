import { act } from '@testing-library/react-native';

type Step = [event: string, payload?: unknown];

/** Stands in for socket.io-client: each attempt to connect replays the next scripted list of events. */
class FakeSocket {
  connected = false;
  auth: { token?: string } = {};
  private readonly listeners = new Map<string, (payload: unknown) => void>();

  on(event: string, listener: (payload: unknown) => void) {
    this.listeners.set(event, listener);
  }

  connect() {
    socketScript.tokens.push(this.auth.token);
    socketScript.current = this;
    this.replay(socketScript.attempts.shift() ?? []);
  }

  disconnect() {
    if (this.connected) this.replay([['disconnect']]);
  }

  timeout() {
    return this;
  }

  async emitWithAck(event: string, payload: unknown) {
    return socketScript.acknowledge(event, payload);
  }

  replay(steps: Step[]) {
    for (const [event, payload] of steps) {
      if (event === 'connect' || event === 'disconnect') this.connected = event === 'connect';
      this.listeners.get(event)?.(payload);
    }
  }
}

const blankScript = () => ({
  attempts: [] as Step[][],
  acknowledge: jest.fn().mockRejectedValue(new Error('No acknowledgement')),
  /** The token of each attempt so far. */
  tokens: [] as string[],
  current: undefined as FakeSocket | undefined,
});

export const socketScript = blankScript();

export const resetSocketScript = () => void Object.assign(socketScript, blankScript());

/** Plays events on the socket that last tried to connect. */
export const serverEmits = (...steps: Step[]) => act(async () => socketScript.current.replay(steps));

export const io = () => new FakeSocket();
