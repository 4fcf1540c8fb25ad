import { v7 } from 'uuid';

/** Chance that repeats: the same seed gives the same data. */
export class Dice {
  constructor(private state: number) {}

  /** From 0 up to 1: a Weyl sequence, scrambled. */
  next(): number {
    this.state = (this.state + 0x9e3779b9) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  /** Both ends included. */
  between(low: number, high: number): number {
    return low + Math.floor(this.next() * (high - low + 1));
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)] as Item;
  }

  /** Picks the first items far more often than the last, as with surnames and sports. */
  pickSkewed<Item>(items: readonly Item[], skew = 2): Item {
    return items[Math.floor(this.next() ** skew * items.length)] as Item;
  }

  /** Roughly normal, around 0 with a spread of 1. */
  bell(): number {
    return (this.next() + this.next() + this.next() - 1.5) * 2;
  }

  /** An id as the server would have made it at that instant. */
  idAt(milliseconds: number): string {
    const random = Uint8Array.from({ length: 16 }, () => this.next() * 256);
    return v7({ msecs: Math.floor(milliseconds), random });
  }
}
