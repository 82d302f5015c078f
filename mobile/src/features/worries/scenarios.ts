export const SCENARIOS = [
  { field: 'worst', label: 'Worst case', prompt: 'What is the worst that could happen?' },
  { field: 'best', label: 'Best case', prompt: 'What is the best that could happen?' },
  { field: 'likely', label: 'Most likely', prompt: 'What would a friend expect to happen?' },
] as const;
