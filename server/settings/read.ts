/** Reads the environment, and names at once everything that is missing or wrong. */
import type { z } from 'zod';

export class BadSettings extends Error {}

type Groups = Record<string, z.ZodObject>;
export type Values<G extends Groups> = { [Name in keyof G]: z.output<G[Name]> };

/** An optional group is off while none of its settings is given, and must be whole once one is. */
export function readGroups<Needed extends Groups, Optional extends Groups>(
  needed: Needed,
  optional: Optional,
): Values<Needed> & Partial<Values<Optional>> {
  const env = Object.fromEntries(
    Object.entries(process.env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const inUse = Object.entries(optional).filter(([, group]) =>
    Object.keys(group.shape).some((name) => env[name]),
  );
  const results = [...Object.entries(needed), ...inUse].map(([name, group]) => ({
    name,
    result: group.safeParse(env),
  }));

  const faults = results
    .flatMap(({ result }) => result.error?.issues ?? [])
    .map(({ path, message }) => ({ name: String(path[0]), message }))
    .map(({ name, message }) => `  ${name}: ${env[name] ? message : 'missing'}`);
  if (faults.length > 0) throw new BadSettings(['Fix these settings:', ...faults].join('\n'));

  return Object.fromEntries(
    results.map(({ name, result }) => [name, result.data]),
  ) as Values<Needed> & Partial<Values<Optional>>;
}
