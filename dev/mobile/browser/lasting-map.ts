/** A Map that outlasts a reload, by keeping a copy of each entry in localStorage. */
export class LastingMap extends Map<string, string> {
  private readonly prefix: string;

  constructor(name: string) {
    super();
    this.prefix = `${name}:`;

    for (const [key, value] of Object.entries<string>(localStorage)) {
      if (key.startsWith(this.prefix)) super.set(key.slice(this.prefix.length), value);
    }
  }

  override set(key: string, value: string): this {
    localStorage.setItem(this.prefix + key, value);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    localStorage.removeItem(this.prefix + key);
    return super.delete(key);
  }
}
