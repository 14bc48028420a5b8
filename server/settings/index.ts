/** Reads the environment, and names at once everything that is missing or wrong. */
import { z } from 'zod';

export class BadSettings extends Error {}

function read<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const parsed = schema.safeParse(process.env);
  if (parsed.success) return parsed.data;
  throw new BadSettings(z.prettifyError(parsed.error));
}

export function readDatabaseUrl(): string {
  return read(z.object({ DATABASE_URL: z.string() })).DATABASE_URL;
}
