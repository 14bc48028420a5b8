/** Faults of the processor behind the switch that no test card or test IBAN produces. */
import { HOUR, MINUTE } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import { Router } from 'express';
import { listRecords, transitionPayment } from '../../../dev/standIns/money/records';
import { announce } from '../../../dev/standIns/money/switch';

export function injectProcessorFaults({ faults, random }, { db, clock }) {
  /** Leaves a hold in `processing`, from which it later moves to one of `finalStatuses`. */
  function delayOutcome(finalStatuses) {
    return async (request, _response, next) => {
      if (faults.shouldInject('processorDelay')) {
        await transitionPayment(db, request.params.id, ['requires_capture'], {
          status: 'processing',
          nextStatus: random.pickItem(finalStatuses),
          dueAt: later(clock.now(), random.drawInteger(MINUTE, 3 * HOUR)),
        });
      }
      next();
    };
  }

  /** A rejection stores no record, so another request with the same id can still succeed. */
  function rejectTransfer(_request, response, next) {
    if (!faults.shouldInject('transferRejected')) return next();
    response.status(400).json({ error: { type: 'invalid_request', code: 'IR_39' } });
  }

  return Router()
    .post('/payments/:id/capture', delayOutcome(['succeeded', 'failed']))
    .post('/payments/:id/cancel', delayOutcome(['cancelled']))
    .post(['/refunds', '/payouts/create'], rejectTransfer);
}

/** Expires one hold before the date that the server expects. */
export async function lapseHold({ db, paymentSwitch, random }) {
  const holds = (await listRecords(db, 'payment')).filter(
    ({ status }) => status === 'requires_capture',
  );
  if (holds.length === 0) return;
  const { id, status } = random.pickItem(holds);
  await announce(
    paymentSwitch.standIn,
    await transitionPayment(db, id, [status], { status: 'expired' }),
  );
}
