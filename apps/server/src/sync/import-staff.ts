import { FeedEmployee } from '@tiptrack/core/feed';

import { OperatorError, parseForOperator } from '../platform/errors.ts';
import type { Person } from '../tip-systems/csv/read-file.ts';
import type { StaffMember } from '../workplaces/staff.ts';

const nameKey = (name: string) => name.normalize('NFC').toLowerCase();

/** Finds the people in a file among the staff, by e-mail or else by name, and adds those who are new. */
export function matchStaff(stored: readonly StaffMember[]) {
  const staff: FeedEmployee[] = stored.map((member) => ({ ...member, active: member.listedActive }));
  const byEmail = new Map(staff.map((member) => [member.email, member]));
  const byName = Map.groupBy(staff, (member) => nameKey(member.displayName));
  const refs = new Set(staff.map((member) => member.employeeRef));
  const added: string[] = [];

  function find({ row, email, name }: Person): FeedEmployee | undefined {
    if (email && byEmail.has(email)) return byEmail.get(email);
    // Two people can share a name, so a different address is a different person.
    const [only, another] = (byName.get(nameKey(name)) ?? []).filter((member) => !email || !member.email);
    if (another)
      throw new OperatorError(`Row ${row}: several employees are named ${name}, so the file needs their e-mails.`);
    return only;
  }

  function add({ row, email, name, role }: Person): FeedEmployee {
    const fields = { employeeRef: email || nameKey(name), email, displayName: name || email, role, active: true };
    const member = parseForOperator(FeedEmployee, fields, `Row ${row}`);
    if (refs.has(member.employeeRef))
      throw new OperatorError(`Row ${row}: ${member.employeeRef} is the former name or e-mail of another employee.`);
    refs.add(member.employeeRef);
    staff.push(member);
    byName.set(nameKey(member.displayName), [...(byName.get(nameKey(member.displayName)) ?? []), member]);
    added.push(email ? `${member.displayName} <${email}>` : member.displayName);
    return member;
  }

  function memberFor(person: Person): FeedEmployee {
    const member = find(person) ?? add(person);
    if (person.email) byEmail.set(person.email, Object.assign(member, { email: person.email }));
    return member;
  }

  return {
    staff,
    added,
    refOf: (person: Person) => memberFor(person).employeeRef,
    /** A roster's empty cell changes nothing. */
    update(person: Person): void {
      const member = memberFor(person);
      const { name, role, payrollId, manager = member.manager, active = member.active } = person;
      const changes = {
        displayName: name || member.displayName,
        role: role || member.role,
        payrollId: payrollId || member.payrollId,
        manager,
        active,
      };
      Object.assign(member, parseForOperator(FeedEmployee, { ...member, ...changes }, `Row ${person.row}`));
    },
  };
}
