import type * as z from 'zod';

type Reading<T> = { success: true; data: T } | { success: false; data?: undefined };

/** Checks JSON text against a schema, and never throws. No text reads as `undefined`. */
export function readJson<T>(text: string | null, schema: z.ZodType<T>): Reading<T> {
  try {
    return schema.safeParse(text ? JSON.parse(text) : undefined);
  } catch {
    return { success: false };
  }
}
