/** The switch's errors, with the real one's codes. */
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

const ERRORS = {
  HE_00: [500, 'Something went wrong'],
  HE_01: [400, 'A record with this id already exists'],
  HE_02: [404, 'The record does not exist'],
  IR_01: [401, 'API key not provided or invalid'],
  IR_06: [400, 'The request could not be read'],
  IR_12: [400, 'The customer already exists'],
  IR_13: [400, 'The refund amount exceeds the amount captured'],
  IR_14: [400, 'The payment is not in the expected state'],
  IR_16: [400, 'The payment cannot be cancelled in its present state'],
} as const;

export class SwitchRefusal extends Error {
  constructor(
    readonly code: keyof typeof ERRORS,
    message: string = ERRORS[code][1],
  ) {
    super(message);
  }
}

function toRefusal(error: unknown): SwitchRefusal {
  if (error instanceof SwitchRefusal) return error;
  if (error instanceof z.ZodError) return new SwitchRefusal('IR_06', z.prettifyError(error));
  return new SwitchRefusal('HE_00', String(error));
}

export const answerRefusals: ErrorRequestHandler = (error, _request, response, _next) => {
  const { code, message } = toRefusal(error);
  const type = code === 'HE_00' ? 'api' : 'invalid_request';
  response.status(ERRORS[code][0]).json({ error: { type, message, code } });
};
