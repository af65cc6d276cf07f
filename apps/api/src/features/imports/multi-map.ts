/** Maps a key to distinct values. An empty or missing key holds nothing. */
export class MultiMap<Value> {
  private readonly valuesByKey = new Map<string, Value[]>();

  add(key: string | null | undefined, value: Value): void {
    if (!key) return;
    const values = this.valuesByKey.get(key);
    if (!values) this.valuesByKey.set(key, [value]);
    else if (!values.includes(value)) values.push(value);
  }

  get(key: string | null | undefined): readonly Value[] {
    return this.valuesByKey.get(key ?? '') ?? [];
  }
}
