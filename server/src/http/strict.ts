import type {Route} from '@stockslip/core/api/route';
import {z} from 'zod';

/** The same schema, in which every object refuses a key that it does not name. */
function strict(schema: z.ZodType): z.ZodType {
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries<z.ZodType>(schema.shape);
    return schema
      .safeExtend(
        Object.fromEntries(fields.map(([key, field]) => [key, strict(field)])),
      )
      .strict();
  }
  if (schema instanceof z.ZodArray)
    return schema.clone({
      ...schema.def,
      element: strict(schema.element as z.ZodType),
    });
  // What is optional, nullable or has a default.
  if ('innerType' in schema.def) {
    const innerType = strict(schema.def.innerType as z.ZodType);
    if (innerType !== schema.def.innerType)
      return schema.clone({...schema.def, innerType} as typeof schema.def);
  }
  return schema;
}

const NOTHING = z.object({});

/**
 * What a route takes, and nothing more. A field that was dropped in silence
 * would change the meaning of the rest: `payed` would make a credit sale.
 */
export const inputsOf = ({query, body}: Route) => ({
  query: strict(query ?? NOTHING),
  body: strict(body ?? NOTHING.nullish()),
});
