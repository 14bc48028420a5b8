/** Puts the stand-in switch on a loopback port, following the clock. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { SECOND } from '@tamis/shared/constants/durations';
import express, { type RequestHandler } from 'express';
import { listen } from '../../network';
import { buildSwitchApp } from './app';
import { catchUp, type Switch } from './switch';
import { createWebhookSender } from './webhooks';

export interface SwitchOptions extends Pick<Switch, 'db' | 'clock'> {
  webhookUrl: string;
  /** The switch's own address if absent. */
  pagesUrl?: string;
}

/** A test puts faults around the switch by replacing `emit`, or by setting `intercept`. */
export interface RunningSwitch extends Switch {
  url: string;
  /** Sees each request first. */
  intercept?: RequestHandler;
  stop(): Promise<void>;
}

export async function serveSwitch(options: SwitchOptions): Promise<RunningSwitch> {
  const http = createServer();
  const url = `http://127.0.0.1:${await listen(http)}`;
  const stopping = new AbortController();

  const running: RunningSwitch = {
    url,
    db: options.db,
    clock: options.clock,
    pagesUrl: options.pagesUrl ?? url,
    emit: createWebhookSender(options.webhookUrl, stopping.signal),
    async stop() {
      stopping.abort();
      clearInterval(ticking);
      http.close().closeAllConnections();
      await once(http, 'close');
    },
  };
  // What fails here is tried again at the next tick.
  const ticking = setInterval(() => void catchUp(running).catch(() => undefined), SECOND);

  const intercept: RequestHandler = (request, response, next) =>
    running.intercept ? running.intercept(request, response, next) : next();
  http.on('request', express().use(intercept, buildSwitchApp(running)));
  return running;
}
