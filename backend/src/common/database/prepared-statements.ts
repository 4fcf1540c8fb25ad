const USES_BEFORE_PREPARING = 3;
/** Each one takes memory in every connection for as long as that lives. */
const MOST_PREPARED = 400;
const MOST_COUNTED = 2000;

/** Names the statements that keep coming back, so that PostgreSQL parses and plans each once a connection. */
export class PreparedStatements {
  private readonly names = new Map<string, string>();
  private readonly uses = new Map<string, number>();

  nameOf(text: string): string | undefined {
    return this.names.get(text) ?? this.nameIfFrequent(text);
  }

  private nameIfFrequent(text: string): string | undefined {
    if (this.names.size >= MOST_PREPARED) return undefined;
    if (this.uses.size >= MOST_COUNTED) this.uses.clear();
    const uses = (this.uses.get(text) ?? 0) + 1;
    this.uses.set(text, uses);
    if (uses >= USES_BEFORE_PREPARING) this.names.set(text, `s${this.names.size}`);
    return this.names.get(text);
  }
}
