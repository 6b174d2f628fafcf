import { getCodePointBefore } from '../word-boundary';
import { isWordCharacter } from './character-test';
import { type Boundary, type Instruction, type Loop, MATCH, type Program } from './program';

export type MatchStatus = 'match' | 'noMatch' | 'timeout';

const STEPS_PER_DEADLINE_CHECK = 200;

const MEMO_UNKNOWN = 0;
const MEMO_MATCH = 1;
const MEMO_FAILURE = 2;

/** Searches `text` by backtracking over an explicit stack, until `isExpired` returns true. */
export function runProgram(program: Program, text: string, isExpired: () => boolean): MatchStatus {
  const { entry, isUnicode } = program;
  const registers: (number | undefined)[] = [];
  // Pairs of a register and its previous value.
  const undoLog: (number | undefined)[] = [];
  // The alternatives not yet tried. Each has a text index and an undo log length in `choiceState`.
  const choices: Instruction[] = [];
  const choiceState: number[] = [];
  const memos: Uint8Array[] = [];
  let stepsUntilCheck = STEPS_PER_DEADLINE_CHECK;

  /** Returns the results of one `memo` instruction by text index. */
  function getMemo(memoIndex: number): Uint8Array {
    return (memos[memoIndex] ??= new Uint8Array(text.length + 1));
  }

  function setRegister(register: number, value: number | undefined) {
    undoLog.push(register, registers[register]);
    registers[register] = value;
  }

  function restoreRegisters(undoLogLength: number) {
    while (undoLog.length > undoLogLength) {
      const previousValue = undoLog.pop();
      registers[undoLog.pop() ?? 0] = previousValue;
    }
  }

  function pushChoice(instruction: Instruction, index: number) {
    choices.push(instruction);
    choiceState.push(index, undoLog.length);
  }

  function readCharacter(index: number, isBackward: boolean): number | undefined {
    if (isUnicode) return isBackward ? getCodePointBefore(text, index) : text.codePointAt(index);
    return text[isBackward ? index - 1 : index]?.charCodeAt(0);
  }

  function isAtBoundary(boundary: Boundary, index: number): boolean {
    if (boundary === 'start') return index === 0;
    if (boundary === 'end') return index === text.length;
    const isWordBefore = isWordCharacter(getCodePointBefore(text, index) ?? 0);
    const isWordAfter = isWordCharacter(text.codePointAt(index) ?? 0);
    return (isWordBefore !== isWordAfter) === (boundary === 'word');
  }

  function readCapture(register: number): string {
    const startIndex = registers[register];
    const endIndex = registers[register + 1];
    return startIndex === undefined || endIndex === undefined
      ? ''
      : text.slice(startIndex, endIndex);
  }

  /** Recurses only for a lookaround, so the depth is at most the pattern's group depth. */
  function runFrom(start: Instruction, startIndex: number): MatchStatus {
    const baseChoiceCount = choices.length;
    const baseUndoLogLength = undoLog.length;
    // Null means that the current path has failed.
    let instruction: Instruction | null = start;
    let index = startIndex;

    for (;;) {
      if (--stepsUntilCheck <= 0) {
        if (isExpired()) return 'timeout';
        stepsUntilCheck = STEPS_PER_DEADLINE_CHECK;
      }
      if (instruction === null) {
        if (choices.length === baseChoiceCount) {
          restoreRegisters(baseUndoLogLength);
          return 'noMatch';
        }
        restoreRegisters(choiceState.pop() ?? 0);
        index = choiceState.pop() ?? 0;
        instruction = choices.pop() ?? start;
      }

      switch (instruction.kind) {
        case 'character': {
          const codePoint = readCharacter(index, instruction.isBackward);
          if (codePoint === undefined || !instruction.test(codePoint)) {
            instruction = null;
            break;
          }
          const width = codePoint > 0xffff ? 2 : 1;
          index += instruction.isBackward ? -width : width;
          instruction = instruction.next;
          break;
        }
        case 'branch':
          pushChoice(instruction.second, index);
          instruction = instruction.first;
          break;
        case 'memo': {
          const memo = getMemo(instruction.memoIndex);
          if (memo[index] !== MEMO_UNKNOWN) {
            instruction = memo[index] === MEMO_MATCH ? MATCH : null;
            break;
          }
          // The entry stands if this path matches. Backtracking past it runs `onFailure`.
          memo[index] = MEMO_MATCH;
          pushChoice(instruction.onFailure, index);
          instruction = instruction.next;
          break;
        }
        case 'memoFailure':
          getMemo(instruction.memoIndex)[index] = MEMO_FAILURE;
          instruction = null;
          break;
        case 'boundary':
          instruction = isAtBoundary(instruction.boundary, index) ? instruction.next : null;
          break;
        case 'lookaround': {
          const status = runFrom(instruction.body, index);
          if (status === 'timeout') return status;
          instruction = (status === 'match') !== instruction.isNegated ? instruction.next : null;
          break;
        }
        case 'saveIndex':
          setRegister(instruction.register, index);
          instruction = instruction.next;
          break;
        case 'clear':
          for (const register of instruction.registers) setRegister(register, undefined);
          stepsUntilCheck -= instruction.registers.length;
          instruction = instruction.next;
          break;
        case 'backreference': {
          const capture = readCapture(instruction.register);
          const captureIndex: number = instruction.isBackward ? index - capture.length : index;
          const isRepeated: boolean = captureIndex >= 0 && text.startsWith(capture, captureIndex);
          index = instruction.isBackward ? captureIndex : index + capture.length;
          stepsUntilCheck -= capture.length;
          instruction = isRepeated ? instruction.next : null;
          break;
        }
        case 'loop': {
          const count: number = registers[instruction.countRegister] ?? 0;
          if (count < instruction.min) {
            instruction = instruction.body;
          } else if (count >= instruction.max) {
            instruction = instruction.next;
          } else {
            pushChoice(instruction.isGreedy ? instruction.next : instruction.body, index);
            instruction = instruction.isGreedy ? instruction.body : instruction.next;
          }
          break;
        }
        case 'iterationEnd': {
          const loop: Loop = instruction.loop;
          const count: number = registers[loop.countRegister] ?? 0;
          // ECMAScript rejects an optional iteration that consumed nothing.
          const isEmptyIteration: boolean =
            count >= loop.min && index === registers[loop.startRegister];
          setRegister(loop.countRegister, count + 1);
          instruction = isEmptyIteration ? null : loop;
          break;
        }
        case 'match':
          choices.length = baseChoiceCount;
          choiceState.length = 2 * baseChoiceCount;
          return 'match';
      }
    }
  }

  const isAnchored = entry.kind === 'boundary' && entry.boundary === 'start';
  const lastStartIndex = isAnchored ? 0 : text.length;
  for (let index = 0; index <= lastStartIndex; index += 1) {
    const status = runFrom(entry, index);
    if (status !== 'noMatch') return status;
    if ((readCharacter(index, false) ?? 0) > 0xffff) index += 1;
  }
  return 'noMatch';
}
