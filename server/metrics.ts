/** Prometheus metrics, on a port of their own so that they need not face the internet. */
import { createServer, type Server } from 'node:http';
import express from 'express';
import { collectDefaultMetrics, register } from 'prom-client';

export function createMetricsServer(): Server {
  collectDefaultMetrics();
  return createServer(
    express().get('/metrics', async (_request, response) => {
      response.type(register.contentType).send(await register.metrics());
    }),
  );
}
