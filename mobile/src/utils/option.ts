export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  hint?: string;
  /** Other names under which a search finds it. */
  aliases?: string[];
}
