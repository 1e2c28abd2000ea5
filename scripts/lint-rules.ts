import { dirname, join, relative, resolve, sep } from 'node:path';

import type { RuleTester } from 'oxlint/plugins-dev';

type Rule = Parameters<RuleTester['run']>[1];
type Visitor = ReturnType<NonNullable<Rule['create']>>;
type Node = Parameters<NonNullable<Visitor[string]>>[0];

/** A source folder and what is in it, top floor first. */
type Houses = Record<string, string[][]>;

const checkout = dirname(import.meta.dirname);

/** A file imports only from its own floor and those below it. */
const floors: Rule = {
  meta: { schema: [{ type: 'object' }] },
  create(context): Visitor {
    const house = Object.entries(context.options[0] as Houses)
      .map(([folder, plan]) => ({ root: join(checkout, folder), plan }))
      .find(({ root }) => context.filename.startsWith(root + sep));
    if (!house) return {};

    const roomOf = (path: string) => relative(house.root, path).split(sep)[0]!;
    const depthOf = (room: string) => house.plan.findIndex((floor) => floor.includes(room));
    const here = roomOf(context.filename);
    if (depthOf(here) < 0) {
      return { Program: (node) => context.report({ node, message: `Give ${here} a floor in .oxlintrc.json.` }) };
    }

    const check = (node: Node) => {
      const source = 'source' in node ? node.source : null;
      if (source?.type !== 'Literal' || typeof source.value !== 'string' || !/^(\.|@\/)/.test(source.value)) return;
      const there = roomOf(resolve(dirname(context.filename), source.value.replace(/^@/, house.root)));
      if (depthOf(there) >= 0 && depthOf(there) < depthOf(here)) {
        context.report({ node: source, message: `${here} may not import from ${there}, which is on a higher floor.` });
      }
    };
    return {
      ImportDeclaration: check,
      ImportExpression: check,
      ExportAllDeclaration: check,
      ExportNamedDeclaration: check,
    };
  },
};

/** A rule that reports whatever matches one of the selectors. */
const forbid = (message: string, selectors: string[]): Rule => ({
  create: (context) => ({
    [selectors.join(', ')]: (node: Node) => context.report({ node, message }),
  }),
});

const noSystemClock = forbid('Take the time from the injected clock, or as an argument.', [
  'MemberExpression[object.name="Date"][property.name="now"]',
  'MemberExpression[object.name="Temporal"][property.name="Now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'CallExpression[callee.name="Date"]',
]);

const runsOnHermes = forbid('Hermes, which runs the app on phones, lacks this. Node and browsers hide the fault.', [
  'MemberExpression[property.name="toSorted"]',
  'MemberExpression[object.name="Intl"][property.name=/^(PluralRules|RelativeTimeFormat|Locale)$/]',
  'MemberExpression[object.name=/^(globalThis|window)$/][property.name=/^(Temporal|crypto)$/]',
  'MemberExpression[object.name=/^(Temporal|crypto)$/]',
  // DateTimeFormat has it, so only a file that also uses NumberFormat is suspect.
  'Program:has(Identifier[name="NumberFormat"]) MemberExpression[property.name="formatToParts"]',
  'Property[key.name="signDisplay"]',
]);

const noSkippedTests = forbid('Every test runs every time.', [
  'MemberExpression[property.name=/^(skip|skipIf|runIf|only|todo|fixme)$/][object.name=/^(test|it|describe)$/]',
  'MemberExpression[property.name=/^(skip|only|fixme)$/][object.property.name=/^(describe|concurrent)$/]',
]);

export default {
  meta: { name: 'tiptrack' },
  rules: {
    floors,
    'no-system-clock': noSystemClock,
    'runs-on-hermes': runsOnHermes,
    'no-skipped-tests': noSkippedTests,
  },
};
