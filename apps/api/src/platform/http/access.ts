import type { Access, StaffRole } from '@shop/contract/route';
import { Refusal } from '../errors.ts';

export interface StaffMember {
  id: string;
  name: string;
  role: StaffRole;
}

export interface Caller {
  customerId?: string;
  staff?: StaffMember;
}

/** Each says whose token it is, or throws a Refusal. */
export interface Authenticators {
  customer(token: string): Promise<string>;
  staff(token: string): Promise<StaffMember>;
}

export async function identify(
  access: Access,
  authorization: string | undefined,
  authenticators: Authenticators,
): Promise<Caller> {
  if (access === 'guest-or-customer' && authorization === undefined) return {};
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token)
    throw new Refusal('sign_in_required', 'Send a token in the Authorization header, after "Bearer".');
  if (access === 'customer' || access === 'guest-or-customer') {
    return { customerId: await authenticators.customer(token) };
  }
  const staff = await authenticators.staff(token);
  if (access !== 'staff' && staff.role !== 'admin' && staff.role !== access) {
    throw new Refusal('forbidden', `This needs the role "${access}".`);
  }
  return { staff };
}
