/** Maps a key to distinct values. An empty or missing key holds nothing. */
export class MultiMap<Value extends { id: string }> {
  // Nearly every key has one value, and an array around it would double the entry's size.
  private readonly valuesByKey = new Map<string, Value | Value[]>();

  add(key: string | null | undefined, value: Value): void {
    const values = this.get(key);
    if (!key || values.includes(value)) return;
    values.push(value);
    this.valuesByKey.set(key, values.length === 1 ? value : values);
  }

  get(key: string | null | undefined): Value[] {
    const entry = this.valuesByKey.get(key ?? '') ?? [];
    return Array.isArray(entry) ? entry : [entry];
  }
}
