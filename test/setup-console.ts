import { format } from 'node:util';

// Collected and not thrown, because React and the app catch exceptions. A test that expects output
// replaces the method with `jest.spyOn`.
const messages: string[] = [];

function recordMessage(...parts: unknown[]) {
  messages.push(format(...parts));
}

console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  const output = messages.splice(0).join('\n\n');
  if (output !== '') throw new Error(`Unexpected console output:\n${output}`);
});
