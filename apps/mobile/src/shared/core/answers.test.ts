import { letterOf } from './answers';

test.each(['C', 'c', ' c ', 'c)', '(C)', '[c]', 'C.', 'C-)', 'C şıkkı', 'C ŞIKKI', 'c seçeneği'])(
  '"%s" is option C',
  (answer) => {
    expect(letterOf(answer)).toBe('C');
  },
);

test.each([null, 'F', 'ç', 'AB', 'A-', '-e', '2a', 'A ve C', 'c) 12'])(
  '%j is no option',
  (answer) => {
    expect(letterOf(answer)).toBeNull();
  },
);
