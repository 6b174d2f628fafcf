import type { CharacterTest } from './character-test';

/** One step of a compiled pattern. Instructions form a graph through their `next` fields. */
export type Instruction =
  | { kind: 'character'; test: CharacterTest; isBackward: boolean; next: Instruction }
  | Branch
  | { kind: 'memo'; memoIndex: number; onFailure: Instruction; next: Instruction }
  | { kind: 'memoFailure'; memoIndex: number }
  | { kind: 'boundary'; boundary: Boundary; next: Instruction }
  | { kind: 'lookaround'; body: Instruction; isNegated: boolean; next: Instruction }
  | { kind: 'saveIndex'; register: number; next: Instruction }
  | { kind: 'clear'; registers: number[]; next: Instruction }
  | { kind: 'backreference'; register: number; isBackward: boolean; next: Instruction }
  | Loop
  | { kind: 'iterationEnd'; loop: Loop }
  | { kind: 'match' };

export type Boundary = 'start' | 'end' | 'word' | 'nonWord';

export const MATCH: Instruction = { kind: 'match' };

export interface Branch {
  kind: 'branch';
  first: Instruction;
  second: Instruction;
}

export interface Loop {
  kind: 'loop';
  min: number;
  max: number;
  isGreedy: boolean;
  countRegister: number;
  /** Holds the text index at which the current iteration started. */
  startRegister: number;
  body: Instruction;
  next: Instruction;
}

export interface Program {
  entry: Instruction;
  isUnicode: boolean;
}
