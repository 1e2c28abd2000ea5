import type { FeedEmployee } from '@tiptrack/core/feed';

import { announce } from '../notifications/announce.ts';
import { type Context, inTransaction } from '../platform/context.ts';
import { insertRows } from '../platform/database/sql.ts';
import type { Row } from '../platform/database/tables.ts';
import { OperatorError } from '../platform/errors.ts';
import { linkAccounts } from './linking.ts';
import { lockWorkplace, type Settings } from './workplaces.ts';

export type StaffMember = Row<'employments'>;

const listedFields = ['email', 'displayName', 'role', 'listedActive', 'manager', 'payrollId'] as const;
type Listing = Pick<StaffMember, (typeof listedFields)[number] | 'employeeRef'>;

export const staffOf = ({ db }: Context, workplaceId: string) =>
  db.selectFrom('employments').selectAll().where('workplaceId', '=', workplaceId);

/** By the tip system's reference, or by e-mail. */
export async function findStaffMember(context: Context, workplaceId: string, who: string): Promise<StaffMember> {
  const found = await staffOf(context, workplaceId)
    .where((eb) => eb('employeeRef', '=', who).or('email', '=', who.trim().toLowerCase()))
    .execute();
  const member = found.find((each) => each.employeeRef === who) ?? (found.length === 1 ? found[0] : undefined);
  if (member) return member;
  throw new OperatorError(
    found.length > 1
      ? `Several employees have the e-mail ${who}. Name one by reference: ${found.map((each) => each.employeeRef).join(', ')}.`
      : `There is no employee ${who}. \`tiptrack employee list\` shows them.`,
  );
}

export function isManager(person: { manager: boolean; role: string }, { managerRoles }: Settings): boolean {
  return person.manager || managerRoles.some((role) => role.toLowerCase() === person.role.toLowerCase());
}

/** Whether the operator must say whose employment this is before it links or pays out. */
function needsRelink(listing: Listing, sameAddress: readonly Listing[], stored: Map<string, StaffMember>): boolean {
  const before = stored.get(listing.employeeRef);
  const isDuplicate = listing.email !== '' && sameAddress.length > 1;
  if (!before?.linkedEmail) return isDuplicate;

  const isNew = (each: Listing) => each.email !== stored.get(each.employeeRef)?.email;
  const hasChanged = isNew(listing) && listing.email !== before.linkedEmail;
  return before.relinkNeeded || hasChanged || (isDuplicate && sameAddress.some(isNew));
}

/** With `stillListed`, anyone stored who is not among those references has left. */
export function applyStaff(
  outer: Context,
  workplaceId: string,
  employees: readonly FeedEmployee[],
  { stillListed }: { stillListed?: ReadonlySet<string> } = {},
): Promise<void> {
  return inTransaction(outer, async (context) => {
    await lockWorkplace(context, workplaceId);
    const stored = new Map((await staffOf(context, workplaceId).execute()).map((each) => [each.employeeRef, each]));

    const listings = new Map<string, Listing>();
    for (const [ref, member] of stored) {
      listings.set(ref, { ...member, listedActive: member.listedActive && (stillListed?.has(ref) ?? true) });
    }
    for (const employee of employees)
      listings.set(employee.employeeRef, { ...employee, listedActive: employee.active });

    const byAddress = Map.groupBy(listings.values(), (listing) => listing.email);
    const changed = [...listings.values()].flatMap((listing) => {
      const { employeeRef, email, displayName, role, listedActive, manager, payrollId } = listing;
      const relinkNeeded = needsRelink(listing, byAddress.get(email) ?? [], stored);
      const before = stored.get(employeeRef);
      if (before?.relinkNeeded === relinkNeeded && listedFields.every((field) => before[field] === listing[field]))
        return [];
      return [{ workplaceId, employeeRef, email, displayName, role, listedActive, manager, payrollId, relinkNeeded }];
    });

    await insertRows(context.db, 'employments', changed, { replaceOn: ['workplaceId', 'employeeRef'] });
    await linkAccounts(context, { workplaceId });
    if (changed.length > 0) await announce(context, { workplaceId }, ['profile', 'money']);
  });
}

export function setDeactivated(outer: Context, { id, workplaceId }: StaffMember, deactivated: boolean): Promise<void> {
  return inTransaction(outer, async (context) => {
    await lockWorkplace(context, workplaceId);
    await context.db.updateTable('employments').set({ deactivated }).where('id', '=', id).execute();
    await announce(context, { workplaceId }, ['profile', 'money']);
  });
}
