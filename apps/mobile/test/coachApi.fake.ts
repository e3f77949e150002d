import type { CoachApi } from '../src/services/coachApi';

export function createFakeCoachApi(overrides: Partial<CoachApi> = {}): CoachApi {
  return { scanBoard: jest.fn(), cancelScan: jest.fn(), parseRequest: jest.fn(), ...overrides };
}
