/** A WebSocket that reconnects by itself, and notices a connection that has died in silence. */
import type { ClientFrame, ServerEvent } from '@tamis/shared/api/socket';
import { SECOND } from '@tamis/shared/constants/durations';
import { backoff } from './backoff';

const QUIET_BEFORE_PING = 25 * SECOND;
const TIME_TO_ANSWER = 10 * SECOND;

interface SocketOptions {
  /** Asked at each try, since the token changes. */
  address: () => string;
  onOpen: () => void;
  onEvent: (event: ServerEvent) => void;
  /** A connection has ended, or a try has failed. */
  onDown: () => void;
}

interface Socket {
  /** A frame sent while the socket is down goes nowhere. */
  send: (frame: ClientFrame) => void;
  /** Connects without waiting, or checks that the connection still answers. */
  wake: () => void;
  /** Gives the connection up, and makes another after a pause. */
  drop: () => void;
  stop: () => void;
}

export function createSocket({ address, onOpen, onEvent, onDown }: SocketOptions): Socket {
  let current: WebSocket | undefined;
  let isOpen = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** One thing is awaited at a time: the next try, the next ping, or an answer. */
  function schedule(step: () => void, delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(step, delay);
  }

  function send(frame: ClientFrame): void {
    if (isOpen) current?.send(JSON.stringify(frame));
  }

  function ping(): void {
    schedule(drop, TIME_TO_ANSWER);
    send({ type: 'ping' });
  }

  function connect(): void {
    schedule(drop, TIME_TO_ANSWER);
    current = new WebSocket(address());
    current.onclose = drop;
    current.onopen = () => {
      isOpen = true;
      failures = 0;
      schedule(ping, QUIET_BEFORE_PING);
      onOpen();
    };
    current.onmessage = ({ data }) => {
      schedule(ping, QUIET_BEFORE_PING);
      onEvent(JSON.parse(String(data)) as ServerEvent);
    };
  }

  function stop(): void {
    clearTimeout(timer);
    if (current) current.onopen = current.onmessage = current.onclose = null;
    current?.close();
    current = undefined;
    isOpen = false;
  }

  function drop(): void {
    stop();
    schedule(connect, backoff(failures++));
    onDown();
  }

  function wake(): void {
    if (isOpen) return ping();
    stop();
    connect();
  }

  return { send, wake, drop, stop };
}
