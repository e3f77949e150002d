import { onlineManager } from '@tanstack/react-query';
import { SCAN_TIMEOUT_MS, type ScanResponse } from '@word-finder/contract';
import { v4 as createUuid } from 'uuid';
import { assign, emit, fromCallback, fromPromise, setup } from 'xstate';

import { saveScan, type BoardScan } from '../../../database/boardScans';
import { applyReading } from './applyReading';
import { getScanFailure, refundScan, uploadScan, type ScanContext } from './scanRequests';
import { finishScan } from './scanStorage';

export type ScanEdit = Partial<Pick<BoardScan, 'game' | 'uncertainSquares'>>;

type ScanEvent =
  | { type: 'ONLINE' }
  | { type: 'OFFLINE' }
  | { type: 'CANCEL' }
  | { type: 'RETRY' }
  | { type: 'EDIT'; changes: ScanEdit }
  | { type: 'CONFIRM' }
  | { type: 'SAVE_FAILED' };

/**
 * The only writer of a scan's status. It starts from the saved row, so a scan that was interrupted
 * in any state resumes there.
 */
export const scanMachine = setup({
  types: {
    context: {} as ScanContext,
    input: {} as ScanContext,
    events: {} as ScanEvent,
    emitted: {} as { type: 'saveFailed' },
  },
  actions: {
    updateScan: assign(({ context }, changes: Partial<BoardScan>) => ({
      scan: { ...context.scan, ...changes },
    })),
    saveScan: ({ context: { services, scan }, self }) => {
      saveScan(services.database, scan).catch(() => self.send({ type: 'SAVE_FAILED' }));
    },
    reportSaveFailure: emit({ type: 'saveFailed' }),
  },
  actors: {
    watchConnectivity: fromCallback(({ sendBack }) =>
      onlineManager.subscribe((isOnline) => sendBack({ type: isOnline ? 'ONLINE' : 'OFFLINE' })),
    ),
    uploadScan: fromPromise<ScanResponse, ScanContext>(({ input, signal }) =>
      uploadScan(input, signal),
    ),
    refundScan: fromPromise<ScanResponse | null, ScanContext>(({ input }) => refundScan(input)),
    finishScan: fromPromise<unknown, ScanContext>(({ input }) =>
      finishScan(input.services, input.scan),
    ),
  },
}).createMachine({
  id: 'scan',
  context: ({ input }) => input,
  invoke: { src: 'watchConnectivity' },
  on: { SAVE_FAILED: { actions: 'reportSaveFailure' } },
  initial: 'resuming',
  states: {
    resuming: {
      always: [
        { guard: ({ context }) => context.scan.status === 'confirmed', target: 'confirmed' },
        { guard: ({ context }) => context.scan.status === 'failed', target: 'failed' },
        { guard: ({ context }) => context.scan.corners !== null, target: 'analysing.reviewing' },
        { target: 'submitting' },
      ],
    },
    submitting: {
      entry: { type: 'updateScan', params: { failure: null } },
      always: [
        { guard: () => onlineManager.isOnline(), target: 'analysing' },
        { target: 'captured' },
      ],
    },
    captured: {
      entry: [{ type: 'updateScan', params: { status: 'captured' } }, 'saveScan'],
      on: { ONLINE: 'analysing' },
    },
    analysing: {
      entry: { type: 'updateScan', params: { status: 'analysing' } },
      initial: 'uploading',
      states: {
        uploading: {
          entry: {
            type: 'updateScan',
            params: ({ context }) => ({ requestId: context.scan.requestId ?? createUuid() }),
          },
          invoke: {
            src: 'uploadScan',
            input: ({ context }) => context,
            onDone: {
              target: 'reviewing',
              actions: {
                type: 'updateScan',
                params: ({ context, event }) => applyReading(context.scan, event.output),
              },
            },
            onError: {
              target: '#scan.failed',
              actions: {
                type: 'updateScan',
                params: ({ event }) => ({ failure: getScanFailure(event.error) }),
              },
            },
          },
          after: {
            [SCAN_TIMEOUT_MS]: {
              target: '#scan.failed',
              actions: { type: 'updateScan', params: { failure: 'timeout' } },
            },
          },
          on: {
            OFFLINE: '#scan.captured',
            CANCEL: {
              target: '#scan.failed',
              actions: { type: 'updateScan', params: { failure: 'cancelled' } },
            },
          },
        },
        reviewing: {
          entry: 'saveScan',
          on: {
            EDIT: {
              actions: [{ type: 'updateScan', params: ({ event }) => event.changes }, 'saveScan'],
            },
            CONFIRM: '#scan.confirmed',
          },
        },
      },
    },
    confirmed: {
      entry: { type: 'updateScan', params: { status: 'confirmed' } },
      invoke: {
        src: 'finishScan',
        input: ({ context }) => context,
        onDone: 'done',
        onError: { target: 'analysing.reviewing', actions: 'reportSaveFailure' },
      },
    },
    done: { type: 'final' },
    failed: {
      entry: { type: 'updateScan', params: { status: 'failed' } },
      invoke: {
        src: 'refundScan',
        input: ({ context }) => context,
        onDone: {
          guard: ({ event }) => event.output !== null,
          target: 'analysing.reviewing',
          actions: {
            type: 'updateScan',
            params: ({ context, event }) =>
              applyReading(context.scan, event.output as ScanResponse),
          },
        },
        // The balance sync retries the refund.
        onError: {},
      },
      on: {
        RETRY: {
          target: 'submitting',
          actions: { type: 'updateScan', params: { requestId: null } },
        },
      },
    },
  },
});
