import { hash, timingSafeEqual } from 'node:crypto';
import { Refusal } from '../../platform/errors.ts';
import type { StaffMember } from '../../platform/http/access.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Module } from '../module.ts';

const OPERATOR_SYSTEM: StaffMember = { id: 'staff-token', name: 'SHOP_STAFF_TOKEN', role: 'admin' };

export interface Staff extends Module {
  authenticate(token: string): Promise<StaffMember>;
}

const digest = (token: string): Buffer => hash('sha256', token, 'buffer');

export async function createStaff({ platform }: { platform: Platform }): Promise<Staff> {
  const { staffToken } = platform.settings;
  return {
    routes: () => undefined,
    async authenticate(token) {
      if (staffToken && timingSafeEqual(digest(token), digest(staffToken))) return OPERATOR_SYSTEM;
      throw new Refusal('sign_in_required', 'This is not a staff token.');
    },
  };
}
