declare const SEAL: unique symbol;

export type Sealed<Fields> = Readonly<Fields> & { readonly [SEAL]: true };

/** Creates a scope. The import rules allow this function inside `access/` only. */
export function sealScope<const Fields>(fields: Fields): Sealed<Fields> {
  return fields as Sealed<Fields>;
}
